import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { radius, space, useColours } from '@/theme';

import { Swatches } from './Swatches';
import { BRUSH_CHOICES, type Brush } from './useTools';

/** The sample line is as thick as on a page this many points wide. */
const SAMPLE_PAGE_WIDTH = 360;

/** The colours, and one button that steps through the widths. */
export function BrushOptions({ brush, onChange }: { brush: Brush; onChange(brush: Brush): void }) {
  const { surface, text } = useColours();
  const { colours, widths } = BRUSH_CHOICES[brush.kind];
  const steps = Object.entries(widths);
  const step = steps.findIndex(([, width]) => width === brush.strokeWidth);
  const [widthName] = steps[step];
  const [, nextWidth] = steps[(step + 1) % steps.length];
  const sample = {
    height: Math.ceil(brush.strokeWidth * SAMPLE_PAGE_WIDTH),
    backgroundColor: text,
  };

  return (
    <>
      <Swatches
        colours={colours}
        chosen={brush.color}
        onChoose={(color) => onChange({ ...brush, color })}
      />
      <Tappable
        label={`Width: ${widthName}`}
        onPress={() => onChange({ ...brush, strokeWidth: nextWidth })}
        style={[styles.width, { backgroundColor: surface }]}
      >
        <View style={styles.sampleRoom}>
          <View style={[styles.sample, sample]} />
        </View>
        <Text variant="caption" colour="secondary" inBar>
          {widthName}
        </Text>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  width: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: space.xs,
    borderRadius: radius.tile,
  },
  sampleRoom: { height: 18, justifyContent: 'center' },
  sample: { width: 36, borderRadius: radius.round },
});
