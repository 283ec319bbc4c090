import {
  Canvas,
  createPicture,
  FilterMode,
  Group,
  MipmapMode,
  Picture,
  Rect,
  useImage,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useApp } from '@/hooks/useApp';
import type { Page } from '@/model/page';
import { useColours } from '@/theme';

import type { PageView } from './usePageView';

interface PageStageProps extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  label: string;
  page: Page;
  view: PageView;
  /** Skia elements, drawn over the page in its own pixels. */
  children: ReactNode;
  /** Skia elements, drawn over everything in the stage's points, so zoom does not enlarge them. */
  overlay?: ReactNode;
}

/** Skia's `<Image>` ignores mipmaps, and small print breaks up without them. */
function SmoothImage({ image }: { image: SkImage }) {
  const picture = useMemo(
    () =>
      createPicture((canvas) =>
        canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear),
      ),
    [image],
  );
  return <Picture picture={picture} />;
}

/** A page on black. Give it the page's id as its key, so the last page's image never lingers. */
export function PageStage({ label, page, view, children, overlay, ...access }: PageStageProps) {
  const { files } = useApp().services;
  const colours = useColours();
  const image = useImage(page.processedImagePath && files.uri(page.processedImagePath));
  const sheet = { x: 0, y: 0, width: page.width, height: page.height };

  const { frame, onLayout } = view;
  const pageWidth = page.width;
  const transform = useDerivedValue(() => {
    const { x, y, width } = frame.get();
    return [{ translateX: x }, { translateY: y }, { scale: width / pageWidth }];
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      onLayout={onLayout}
      style={[styles.stage, { backgroundColor: colours.stage }]}
      {...access}
    >
      <Canvas style={styles.canvas}>
        <Group transform={transform}>
          <Group clip={sheet}>
            <Rect rect={sheet} color={colours.paper} />
            {image && <SmoothImage image={image} />}
            {children}
          </Group>
        </Group>
        {overlay}
      </Canvas>
      <View style={[StyleSheet.absoluteFill, styles.edges, { borderColor: colours.stage }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // These part a zoomed page from the white bars above and below it.
  edges: { borderTopWidth: 1, borderBottomWidth: 1, pointerEvents: 'none' },
  canvas: { position: 'absolute', width: '100%', height: '100%' },
});
