import { router } from 'expo-router';

import { Icon, IconButton, ListCard, Text } from '@/components/ui';
import type { Card } from '@/db/cards';
import { useDateLabel } from '@/hooks/useDateLabel';
import { useVisibility } from '@/hooks/useVisibility';
import { countOf } from '@/rules/plural';
import { daysUntilHidden } from '@/rules/visibility';

import { Filing } from './Filing';
import { Thumbnail } from './Thumbnail';
import type { Selection } from './useSelection';

interface DocumentCardProps {
  card: Card;
  selection: Selection;
  onMenu(): void;
}

function Tick({ checked }: { checked: boolean }) {
  if (checked) return <Icon name="checkmark-circle" size={24} colour="primary" />;
  return <Icon name="ellipse-outline" size={24} colour="muted" />;
}

export function DocumentCard({ card, selection, onMenu }: DocumentCardProps) {
  const dateLabel = useDateLabel();
  const daysLeft = daysUntilHidden(card.createdAt, useVisibility());
  const warning = daysLeft === null ? null : `Hidden in ${countOf(daysLeft, 'day')} without Pro`;
  const facts = [countOf(card.pageCount, 'page'), dateLabel(card.createdAt)];
  const tagNames = card.tags.map((tag) => tag.name);
  const spoken = [card.title, ...facts, card.vaultName, ...tagNames, warning].filter(Boolean);
  const checked = selection.has(card.id);

  const choosing = {
    role: 'checkbox',
    'aria-checked': checked,
    onPress: () => selection.toggle(card.id),
  } as const;
  const browsing = {
    onPress: () => router.navigate(`/document/${card.id}`),
    onLongPress: onMenu,
    trailing: (
      <IconButton
        icon="ellipsis-vertical"
        label={`Actions for ${card.title}`}
        variant="plain"
        onPress={onMenu}
      />
    ),
  };

  return (
    <ListCard
      label={spoken.join(', ')}
      leading={
        <>
          {selection.isActive && <Tick checked={checked} />}
          <Thumbnail path={card.thumbnailPath} />
        </>
      }
      {...(selection.isActive ? choosing : browsing)}
    >
      <Text variant="rowTitle" numberOfLines={2}>
        {card.title}
      </Text>
      <Text variant="supporting" colour="muted">
        {facts.join(' · ')}
      </Text>
      <Filing card={card} />
      {warning !== null && (
        <Text variant="badge" colour="warning">
          {warning}
        </Text>
      )}
    </ListCard>
  );
}
