import { StyleSheet, View } from 'react-native';

import { usePageView } from '@/components/stage/usePageView';
import { radius } from '@/theme';

import { MaskedPage } from './MaskedPage';
import { SharedPageTurner } from './SharedPageTurner';
import type { ShareOptions } from './useShareOptions';

/** What will be sent, a page at a time. */
export function ExportView({ options }: { options: ShareOptions }) {
  const { shownPage: page, shownRegions } = options;
  const view = usePageView(page);

  return (
    <>
      <View style={styles.stage}>
        <MaskedPage key={page.id} page={page} regions={shownRegions} view={view} />
      </View>
      <SharedPageTurner options={options} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { height: 340, overflow: 'hidden', borderRadius: radius.tile, pointerEvents: 'none' },
});
