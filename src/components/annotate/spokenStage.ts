import { moveActions, spokenActions } from '@/components/ui';
import type { Annotation } from '@/model/annotation';
import { boundsOf, keepOnPage, placeMark } from '@/rules/marks/marks';
import { countOf } from '@/rules/plural';

import type { MarkEditor } from './useMarkEditor';

/** As a share of the page. */
const STEP = 0.05;

const KIND_NAMES: Record<Annotation['kind'], string> = {
  highlight: 'Highlight',
  ink: 'Pen stroke',
  text: 'Text',
  signature: 'Signature',
};

const percent = (share: number) => `${Math.round(share * 100)}%`;

/** What a screen reader says about the page, and its actions in place of taps and drags. */
export function spokenStage({ page, marks, selected, select, replace }: MarkEditor) {
  const sentences = [`Page with ${countOf(marks.length, 'mark')}`];
  const actions: Record<string, () => void> = {};

  const next = marks[selected ? marks.indexOf(selected) + 1 : 0] ?? marks[0];
  if (next) actions['Select next mark'] = () => select(next.id);

  if (selected) {
    const box = boundsOf(selected, page);
    const moveBy = (dx: number, dy: number) =>
      replace(placeMark(selected, keepOnPage({ ...box, x: box.x + dx, y: box.y + dy }), page));
    Object.assign(actions, moveActions(STEP, moveBy));

    const name = selected.text ?? KIND_NAMES[selected.kind];
    sentences.push(`Selected: ${name}, ${percent(box.x)} across, ${percent(box.y)} down`);
  }

  return { label: sentences.join('. '), ...spokenActions(actions) };
}
