import { Row, Sheet } from '@/components/ui';
import type { Card } from '@/db/cards';
import { openShare } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useDateLabel } from '@/hooks/useDateLabel';
import { useMessages } from '@/hooks/useMessages';
import { useTrashDocuments } from '@/hooks/useTrashDocuments';

interface DocumentMenuProps {
  card: Card;
  onChoose(kind: 'rename' | 'move' | 'tags'): void;
  onDelete?(): void;
  onClose(): void;
}

export function DocumentMenu({ card, onChoose, onDelete, onClose }: DocumentMenuProps) {
  const { rerunOcr } = useApp().processingStore.getState();
  const { notify } = useMessages();
  const attempt = useAttempt();
  const dateLabel = useDateLabel();
  const trashDocuments = useTrashDocuments();

  function share(): void {
    onClose();
    openShare([card.id]);
  }

  async function readAgain(): Promise<void> {
    onClose();
    if (await attempt(() => rerunOcr(card.id))) notify('Reading the text again.');
  }

  function remove(): void {
    onClose();
    onDelete?.();
    void trashDocuments([card.id]);
  }

  return (
    <Sheet title={card.title} subtitle={dateLabel(card.createdAt)} onClose={onClose}>
      <Row plain icon="share-outline" title="Share" onPress={share} />
      <Row plain icon="create-outline" title="Rename" onPress={() => onChoose('rename')} />
      <Row plain icon="folder-outline" title="Move to vault" onPress={() => onChoose('move')} />
      <Row plain icon="pricetag-outline" title="Tags" onPress={() => onChoose('tags')} />
      <Row plain icon="refresh-outline" title="Re-run OCR" onPress={readAgain} />
      <Row plain destructive icon="trash-outline" title="Delete" onPress={remove} />
    </Sheet>
  );
}
