import { ActionRow, ActionTile } from '@/components/ui';

interface PageToolsProps {
  canCrop: boolean;
  onCrop(): void;
  onRotate(): void;
  onRetake(): void;
  onDelete(): void;
  onMore(): void;
}

export function PageTools({
  canCrop,
  onCrop,
  onRotate,
  onRetake,
  onDelete,
  onMore,
}: PageToolsProps) {
  return (
    <ActionRow>
      <ActionTile icon="crop-outline" label="Crop" disabled={!canCrop} onPress={onCrop} />
      <ActionTile icon="refresh-outline" label="Rotate" onPress={onRotate} />
      <ActionTile icon="camera-outline" label="Retake" onPress={onRetake} />
      <ActionTile icon="trash-outline" label="Delete" tone="danger" onPress={onDelete} />
      <ActionTile icon="ellipsis-horizontal" label="More" onPress={onMore} />
    </ActionRow>
  );
}
