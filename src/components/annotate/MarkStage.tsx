import { Path } from '@shopify/react-native-skia';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PageStage } from '@/components/stage/PageStage';
import { twoFingerGestures, type PageView } from '@/components/stage/usePageView';
import { useWetInk } from '@/components/stage/useWetInk';
import { useApp } from '@/hooks/useApp';
import { HIGHLIGHT_OPACITY } from '@/imaging/annotations/drawAnnotation';
import { grow, WHOLE_PAGE } from '@/rules/geometry/boxes';
import { boundsOf } from '@/rules/marks/marks';
import { crossingTest } from '@/rules/marks/strokes';

import { Mark } from './Marks';
import { FollowFinger, SelectionOutline } from './Selection';
import { spokenStage } from './spokenStage';
import type { MarkEditor } from './useMarkEditor';
import { useMoveGesture } from './useMoveGesture';
import type { Brush } from './useTools';

interface MarkStageProps {
  editor: MarkEditor;
  view: PageView;
  /** Without one, a finger selects and moves. */
  brush: Brush | null;
}

export function MarkStage({ editor, view, brush }: MarkStageProps) {
  const { services } = useApp();
  const { page, marks, selected } = editor;

  function addStroke(points: number[]): void {
    if (!brush) return;
    const reachable = grow(WHOLE_PAGE, (brush.strokeWidth * page.width) / 2, page);
    if (crossingTest(points)(reachable)) editor.add({ ...brush, points });
  }

  const wetInk = useWetInk({ locate: view.locate, scale: page, dried: marks, onStroke: addStroke });
  const drawing = Gesture.Simultaneous(wetInk.gesture, ...twoFingerGestures(view));
  const moving = useMoveGesture(editor, view);
  const held = selected && { bounds: boundsOf(selected, page), heldBox: moving.heldBox };

  return (
    <GestureDetector key={page.id} gesture={brush ? drawing : moving.gesture}>
      <PageStage
        page={page}
        view={view}
        overlay={held && <SelectionOutline key={selected.id} {...held} frame={view.frame} />}
        {...spokenStage(editor)}
      >
        {marks.map((mark) =>
          held && mark === selected ? (
            <FollowFinger key={mark.id} {...held} page={page}>
              <Mark drawing={services} mark={mark} size={page} />
            </FollowFinger>
          ) : (
            <Mark key={mark.id} drawing={services} mark={mark} size={page} />
          ),
        )}
        {brush && (
          <Path
            path={wetInk.path}
            color={brush.color}
            style="stroke"
            strokeWidth={brush.strokeWidth * page.width}
            strokeCap="round"
            strokeJoin="round"
            opacity={brush.kind === 'highlight' ? HIGHLIGHT_OPACITY : 1}
            blendMode={brush.kind === 'highlight' ? 'multiply' : 'srcOver'}
          />
        )}
      </PageStage>
    </GestureDetector>
  );
}
