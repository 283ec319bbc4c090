import { useStore } from 'zustand';

import { Dialog, DialogButtons, Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';

/** Shows the question that `confirm` is waiting on. */
export function QuestionDialog() {
  const question = useStore(useApp().messageStore, (state) => state.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  const variant = destructive ? 'danger' : 'primary';
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text colour="secondary">{message}</Text>
      <DialogButtons
        cancelLabel={cancelLabel}
        onCancel={() => answer(false)}
        confirm={{ label: confirmLabel, variant, onPress: () => answer(true) }}
      />
    </Dialog>
  );
}
