import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** Says, to a screen reader too, what went wrong with the control beside it. */
export function ErrorText({ text }: { text?: string | null }) {
  useAnnouncement(text);
  if (!text) return null;

  return (
    <Text variant="supporting" colour="danger" role="alert">
      {text}
    </Text>
  );
}
