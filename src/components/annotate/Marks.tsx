import { createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { drawAnnotations } from '@/imaging/annotations/drawAnnotations';
import type { Drawing } from '@/imaging/annotations/typedText';
import type { Annotation } from '@/model/annotation';
import type { Size } from '@/model/geometry';

interface MarksProps {
  /** Handed in, because the app's contexts do not reach inside a Skia canvas. */
  drawing: Drawing;
  annotations: Annotation[];
  size: Size;
}

/** Annotations as a child of a Skia canvas. */
export function Marks({ drawing, annotations, size: { width, height } }: MarksProps) {
  const picture = useMemo(
    () =>
      createPicture((canvas) => drawAnnotations(drawing, canvas, annotations, { width, height })),
    [drawing, annotations, width, height],
  );
  return <Picture picture={picture} />;
}
