import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pad } from '@/components/signature/Pad';
import { ReplaceSheet } from '@/components/signature/ReplaceSheet';
import { useSignatures } from '@/components/signature/useSignatures';
import { Button, EditorHeader, Screen } from '@/components/ui';
import { saveSignature } from '@/db/signatures';
import { goBack } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { MAX_SIGNATURES } from '@/model/annotation';
import { contentColumn, space } from '@/theme';

export default function SignatureScreen() {
  const { db, services } = useApp();
  const attempt = useAttempt();
  const { data: saved = [], isPending } = useSignatures();
  // Fixed for the visit, so that a double tap on Save stores one signature.
  const [id] = useState(() => services.newId());
  const [strokes, setStrokes] = useState<number[][]>([]);
  const [isReplacing, setReplacing] = useState(false);

  const isBlank = strokes.length === 0;
  const leave = useDiscardGuard(!isBlank, {
    title: 'Discard this signature?',
    message: 'It has not been saved.',
  });

  async function save(replacedId?: string): Promise<void> {
    setReplacing(false);
    const signature = { id, strokes, createdAt: services.clock.now() };
    const store = () =>
      db.write((transaction) => saveSignature(transaction, signature, replacedId));
    if (await attempt(store)) leave();
  }

  const onSave = saved.length < MAX_SIGNATURES ? save : () => setReplacing(true);
  const tool = {
    variant: 'surface',
    compact: true,
    disabled: isBlank,
    style: styles.tool,
  } as const;

  return (
    <Screen>
      <EditorHeader
        title="Signature"
        onClose={goBack}
        action={{ label: 'Save', onPress: onSave, disabled: isBlank || isPending }}
      />
      <View style={styles.body}>
        <Pad strokes={strokes} onStroke={(stroke) => setStrokes((now) => [...now, stroke])} />
        <View style={styles.tools}>
          <Button
            {...tool}
            label="Undo"
            icon="arrow-undo"
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
          <Button {...tool} label="Clear" icon="trash-outline" onPress={() => setStrokes([])} />
        </View>
      </View>
      {isReplacing && (
        <ReplaceSheet signatures={saved} onReplace={save} onClose={() => setReplacing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { ...contentColumn, flex: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
  tools: { flexDirection: 'row', gap: space.md },
  tool: { flex: 1 },
});
