import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Sheet } from '@/components/ui';
import { deleteSignature } from '@/db/signatures';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useMessages } from '@/hooks/useMessages';
import type { Signature } from '@/model/annotation';
import { space } from '@/theme';

import { SignatureCard } from './SignatureCard';

interface SignatureSheetProps {
  signatures: Signature[];
  onChoose(signature: Signature): void;
  onNew(): void;
  onClose(): void;
}

export function SignatureSheet({ signatures, onChoose, onNew, onClose }: SignatureSheetProps) {
  const { db } = useApp();
  const { confirm } = useMessages();
  const attempt = useAttempt();

  async function askToDelete({ id }: Signature): Promise<void> {
    const confirmed = await confirm({
      title: 'Delete this signature?',
      message: 'Pages that you have signed with it stay signed.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await attempt(() => db.write((transaction) => deleteSignature(transaction, id)));
  }

  return (
    <Sheet title="Choose a signature" onClose={onClose}>
      {signatures.map((signature, index) => (
        <View key={signature.id} style={styles.row}>
          <SignatureCard
            signature={signature}
            label={`Signature ${index + 1}`}
            onPress={() => onChoose(signature)}
          />
          <IconButton
            icon="trash-outline"
            label={`Delete signature ${index + 1}`}
            variant="danger"
            onPress={() => askToDelete(signature)}
          />
        </View>
      ))}
      <Row plain icon="add" title="New signature" onPress={onNew} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
