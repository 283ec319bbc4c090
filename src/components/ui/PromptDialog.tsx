import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { errorMessage } from '@/rules/errorMessage';

import { Dialog, DialogButtons } from './Dialog';
import { Field } from './Field';

interface PromptFormProps {
  label: string;
  initialValue?: string;
  confirmLabel?: string;
  multiline?: boolean;
  /** If this rejects, the reason shows under the field and the typed text stays. */
  onSubmit(value: string): unknown;
  onClose(): void;
}

function PromptForm({
  label,
  initialValue = '',
  confirmLabel = 'Save',
  multiline,
  onSubmit,
  onClose,
}: PromptFormProps) {
  const [value, setValue] = useState(initialValue);
  const submit = useMutation({
    mutationFn: async () => onSubmit(value),
    onSuccess: () => onClose(),
  });

  return (
    <>
      <Field
        label={label}
        value={value}
        onChangeText={setValue}
        onSubmitEditing={multiline ? undefined : () => submit.mutate()}
        error={submit.error && errorMessage(submit.error)}
        multiline={multiline}
        selectTextOnFocus={!multiline}
        autoFocus
      />
      <DialogButtons
        onCancel={onClose}
        confirm={{ label: confirmLabel, onPress: submit.mutate, busy: submit.isPending }}
      />
    </>
  );
}

/** Asks for one piece of text, and closes once it has been accepted. */
export function PromptDialog({ title, ...form }: PromptFormProps & { title: string }) {
  return (
    <Dialog title={title} onClose={form.onClose}>
      <PromptForm {...form} />
    </Dialog>
  );
}
