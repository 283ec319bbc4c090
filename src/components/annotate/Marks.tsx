import { createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { drawAnnotation } from '@/imaging/annotations/drawAnnotation';
import type { Drawing } from '@/imaging/annotations/typedText';
import type { Annotation } from '@/model/annotation';
import type { Size } from '@/model/geometry';

interface CanvasProps {
  /** Handed in, because the app's contexts do not reach inside a Skia canvas. */
  drawing: Drawing;
  size: Size;
}

/** An annotation as a child of a Skia canvas. It is recorded once, however many others change. */
export function Mark({
  drawing,
  mark,
  size: { width, height },
}: CanvasProps & { mark: Annotation }) {
  const picture = useMemo(
    () => createPicture((canvas) => drawAnnotation(drawing, canvas, mark, { width, height })),
    [drawing, mark, width, height],
  );
  return <Picture picture={picture} />;
}

export function Marks({ annotations, ...canvas }: CanvasProps & { annotations: Annotation[] }) {
  return annotations.map((mark) => <Mark key={mark.id} mark={mark} {...canvas} />);
}
