import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Layer {
  content: ReactNode;
  concealed: boolean;
}

type SetLayer = (id: string, layer: Layer | null) => void;

export const SetLayerContext = createContext<SetLayer>(() => {});

/**
 * Draws sheets and dialogs above every screen. They are not native modals, because iOS refuses to
 * present a picker or the share sheet while one closes, and the app switcher's blur misses them.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState(new Map<string, Layer>());

  const setLayer = useCallback<SetLayer>((id, layer) => {
    setLayers((current) => {
      const next = new Map(current);
      if (layer) next.set(id, layer);
      else next.delete(id);
      return next;
    });
  }, []);

  const topId = [...layers].findLast(([, layer]) => !layer.concealed)?.[0];

  return (
    <SetLayerContext value={setLayer}>
      <View collapsable={false} aria-hidden={topId !== undefined} style={styles.screens}>
        {children}
      </View>
      {[...layers].map(([id, { content, concealed }]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== topId}
          style={[StyleSheet.absoluteFill, concealed && styles.concealed]}
        >
          {content}
        </View>
      ))}
    </SetLayerContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  concealed: { display: 'none' },
});
