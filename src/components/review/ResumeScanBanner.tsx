import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { hasUnsavedWork } from '@/capture/draftChanges';
import { Banner, IconButton } from '@/components/ui';
import { isEdit } from '@/model/draft';
import { countOf } from '@/rules/plural';
import { radius, useColours } from '@/theme';

import { useDiscardDraft } from './useDiscardDraft';
import { useDraft } from './useDraft';

/** Offers a draft that outlived the app. It says nothing of an edited document, which may be locked. */
export function ResumeScanBanner() {
  const draft = useDraft();
  const discard = useDiscardDraft();
  const backgroundColor = useColours().primaryTint;
  if (!draft || !hasUnsavedWork(draft)) return null;

  const text = isEdit(draft)
    ? 'Unsaved changes to a document'
    : `Unsaved scan of ${countOf(draft.pages.length, 'page')}`;

  return (
    <View style={[styles.row, { backgroundColor }]}>
      <View style={styles.banner}>
        <Banner
          icon="documents-outline"
          text={text}
          action={{ label: 'Resume', onPress: () => router.navigate('/review') }}
        />
      </View>
      <IconButton icon="close" label="Discard unsaved work" variant="plain" onPress={discard} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.tile },
  banner: { flex: 1 },
});
