import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { hasUnsavedWork } from '@/capture/draft/draftChanges';
import { Icon, IconButton, Tappable, Text } from '@/components/ui';
import { isEdit } from '@/model/draft';
import { countOf } from '@/rules/plural';
import { radius, space, useColours } from '@/theme';

import { useDiscardDraft } from './useDiscardDraft';
import { useDraft } from './useDraft';

/** Offers a draft that outlived the app. It says nothing of an edited document, which may be locked. */
export function ResumeScanBanner() {
  const draft = useDraft();
  const discard = useDiscardDraft();
  const backgroundColor = useColours().primaryTint;
  if (!draft || !hasUnsavedWork(draft)) return null;

  const title = isEdit(draft)
    ? 'Unsaved changes'
    : `Unsaved scan of ${countOf(draft.pages.length, 'page')}`;

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Tappable
        label={`Resume: ${title}`}
        onPress={() => router.navigate('/review')}
        style={styles.resume}
      >
        <Icon name="documents-outline" colour="primary" />
        <View style={styles.texts}>
          <Text variant="supporting" inBar>
            {title}
          </Text>
          <Text variant="label" colour="primary" inBar>
            Resume
          </Text>
        </View>
      </Tappable>
      <IconButton icon="close" label="Discard unsaved work" variant="plain" onPress={discard} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.tile },
  resume: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  texts: { flex: 1 },
});
