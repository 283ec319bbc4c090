import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const ConcealedContext = createContext(false);

export function useIsConcealed(): boolean {
  return use(ConcealedContext);
}

/** Hides its children, and any sheet or dialog that they opened, while keeping their state. */
export function Concealable({ concealed, children }: { concealed: boolean; children: ReactNode }) {
  return (
    <ConcealedContext value={useIsConcealed() || concealed}>
      <View style={[styles.fill, concealed && styles.concealed]}>{children}</View>
    </ConcealedContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { display: 'none' },
});
