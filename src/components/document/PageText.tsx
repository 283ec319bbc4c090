import { setStringAsync } from 'expo-clipboard';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Button, EmptyState, ScrollBody, Text } from '@/components/ui';
import type { ShownPage } from '@/db/pages';
import { useAttempt } from '@/hooks/useAttempt';
import { useMessages } from '@/hooks/useMessages';
import type { PageStage } from '@/model/page';
import { MAX_TEXT_SCALE, space, typography, useColours } from '@/theme';

const WAITING = { title: 'Not read yet', message: 'The text shows here as soon as it is ready.' };
const FAILED = { title: 'No text', message: 'This page could not be read. Tap Retry.' };

const WITHOUT_TEXT: Record<PageStage, { title: string; message: string }> = {
  toRender: WAITING,
  toRead: WAITING,
  renderFailed: FAILED,
  readFailed: FAILED,
  done: {
    title: 'No text found',
    message: 'If this page has text, add its language in Settings. Then tap More, and Re-run OCR.',
  },
};

/** On iOS a selectable Text can only be copied whole, and it takes a read-only input to pick words. */
function SelectableText({ text }: { text: string }) {
  const { text: color } = useColours();
  if (Platform.OS !== 'ios') return <Text selectable>{text}</Text>;
  return (
    <TextInput
      readOnly
      multiline
      scrollEnabled={false}
      value={text}
      maxFontSizeMultiplier={MAX_TEXT_SCALE.content}
      style={[typography.body, { color }]}
    />
  );
}

/** The recognised text of the page at `index`. */
export function PageText({ pages, index }: { pages: ShownPage[]; index: number }) {
  const { notify } = useMessages();
  const attempt = useAttempt();
  const page = pages[index];

  function copy(copied: ShownPage[]): Promise<boolean> {
    return attempt(async () => {
      await setStringAsync(copied.map(({ ocrText }) => ocrText).join('\n\n'));
      notify('Text copied.');
    });
  }

  if (page.ocrText === '') return <EmptyState icon="text-outline" {...WITHOUT_TEXT[page.stage]} />;
  return (
    <ScrollBody key={page.id}>
      <View style={styles.buttons}>
        <Button
          compact
          label="Copy"
          icon="copy-outline"
          variant="surface"
          onPress={() => copy([page])}
        />
        {pages.length > 1 && (
          <Button compact label="Copy all pages" variant="surface" onPress={() => copy(pages)} />
        )}
      </View>
      <SelectableText text={page.ocrText} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
