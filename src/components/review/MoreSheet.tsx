import { Row, Sheet } from '@/components/ui';
import { usePlan } from '@/hooks/usePlan';
import { allowsBatch } from '@/rules/plans';

import type { PageActions } from './usePageActions';

interface MoreSheetProps {
  index: number;
  pageCount: number;
  actions: PageActions;
  onClose(): void;
}

export function MoreSheet({ index, pageCount, actions, onClose }: MoreSheetProps) {
  const needsPro = !allowsBatch(usePlan());

  const choose = (action: () => unknown) => ({
    plain: true,
    onPress() {
      onClose();
      action();
    },
  });

  return (
    <Sheet title={`Page ${index + 1}`} onClose={onClose}>
      {pageCount > 1 && (
        <>
          <Row
            icon="color-wand-outline"
            title="Apply filter to all"
            {...choose(actions.applyFilterToAll)}
          />
          <Row
            icon="refresh-outline"
            title="Apply rotation to all"
            {...choose(actions.applyRotationToAll)}
          />
          <Row
            icon="arrow-back"
            title="Move earlier"
            disabled={index === 0}
            {...choose(() => actions.moveBy(-1))}
          />
          <Row
            icon="arrow-forward"
            title="Move later"
            disabled={index === pageCount - 1}
            {...choose(() => actions.moveBy(1))}
          />
        </>
      )}
      <Row
        icon="duplicate-outline"
        title="Insert a page before this one"
        needsPro={needsPro}
        {...choose(actions.insertPages)}
      />
      <Row
        icon="images-outline"
        title="Add pages from photos"
        needsPro={needsPro}
        {...choose(actions.importPhotos)}
      />
    </Sheet>
  );
}
