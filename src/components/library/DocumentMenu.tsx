import { Row, Sheet } from '@/components/ui';
import type { Card } from '@/db/cards';
import { openShare } from '@/hooks/navigation';
import { useDateLabel } from '@/hooks/useDateLabel';
import { useTrashDocuments } from '@/hooks/useTrashDocuments';

interface DocumentMenuProps {
  card: Card;
  onChoose(kind: 'rename' | 'move' | 'tags'): void;
  onClose(): void;
}

export function DocumentMenu({ card, onChoose, onClose }: DocumentMenuProps) {
  const dateLabel = useDateLabel();
  const trashDocuments = useTrashDocuments();

  function closeAndRun(action: (ids: string[]) => unknown): void {
    onClose();
    action([card.id]);
  }

  return (
    <Sheet title={card.title} subtitle={dateLabel(card.createdAt)} onClose={onClose}>
      <Row plain icon="share-outline" title="Share" onPress={() => closeAndRun(openShare)} />
      <Row plain icon="pencil-outline" title="Rename" onPress={() => onChoose('rename')} />
      <Row plain icon="folder-outline" title="Move" onPress={() => onChoose('move')} />
      <Row plain icon="pricetag-outline" title="Tags" onPress={() => onChoose('tags')} />
      <Row
        plain
        destructive
        icon="trash-outline"
        title="Delete"
        onPress={() => closeAndRun(trashDocuments)}
      />
    </Sheet>
  );
}
