import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { flagsOf } from '@/capture/review/pageFlags';
import { BottomBar, Button, EditorHeader, Screen } from '@/components/ui';
import { goBack } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { isEdit, type Draft } from '@/model/draft';
import type { Corners } from '@/model/geometry';
import { FILTER_NAMES, type Filter } from '@/model/page';

import { CropEditor } from './crop/CropEditor';
import { FilterPicker } from './FilterPicker';
import { FlagBanner } from './FlagBanner';
import { MoreSheet } from './MoreSheet';
import { PageTools } from './PageTools';
import { PageStrip } from './strip/PageStrip';
import { SwipeStage } from './SwipeStage';
import { usePageActions } from './usePageActions';
import { usePageInView } from './usePageInView';

/** What was last set on a page, and may be wanted on all of them. */
interface LastChange {
  pageId: string;
  field: 'filter' | 'rotation';
}

function titleOf(draft: Draft, index: number): string {
  if (draft.pages.length > 1) return `Page ${index + 1} of ${draft.pages.length}`;
  return isEdit(draft) ? 'Edit pages' : 'Review';
}

/** Review itself, for a draft that has at least one page. */
export function PageEditor({ draft, onSave }: { draft: Draft; onSave(): void }) {
  const { pages } = draft;
  const [index, show] = usePageInView(pages);
  const [panel, setPanel] = useState<'crop' | 'more' | null>(null);
  const [lastChange, setLastChange] = useState<LastChange | null>(null);
  const actions = usePageActions(draft, index);
  const page = pages[index];
  const flags = flagsOf(pages);
  const closePanel = () => setPanel(null);

  // Full-size work on earlier scans would make every tap here wait.
  useFocusEffect(useApp().processingStore.getState().hold);

  function offersToAll(field: LastChange['field']): boolean {
    const wasJustSet = lastChange?.pageId === page.id && lastChange.field === field;
    return wasJustSet && pages.some((other) => other[field] !== page[field]);
  }

  async function chooseFilter(filter: Filter): Promise<void> {
    if (await actions.setFilter(filter)) setLastChange({ pageId: page.id, field: 'filter' });
  }

  async function rotate(): Promise<void> {
    if (await actions.rotate()) setLastChange({ pageId: page.id, field: 'rotation' });
  }

  async function crop(corners: Corners): Promise<void> {
    if (await actions.crop(corners)) closePanel();
  }

  return (
    <>
      <View aria-hidden={panel === 'crop'} style={styles.fill}>
        <Screen>
          <EditorHeader
            title={titleOf(draft, index)}
            onClose={goBack}
            action={{ label: 'Save', onPress: onSave }}
          />
          <FlagBanner flags={flags} index={index} onShow={show} onCrop={() => setPanel('crop')} />
          <SwipeStage page={page} onSwipe={(step) => show(index + step)}>
            {offersToAll('filter') && (
              <Button
                compact
                label={`Apply ${FILTER_NAMES[page.filter]} to all`}
                onPress={actions.applyFilterToAll}
              />
            )}
            {offersToAll('rotation') && (
              <Button compact label="Apply rotation to all" onPress={actions.applyRotationToAll} />
            )}
          </SwipeStage>
          <BottomBar>
            <PageStrip
              pages={pages}
              flags={flags}
              indexInView={index}
              onShow={show}
              onAdd={actions.addPages}
            />
            <FilterPicker chosen={page.filter} onChoose={chooseFilter} />
            <PageTools
              canCrop={page.screenCopyPath !== null && page.corners !== null}
              onCrop={() => setPanel('crop')}
              onRotate={rotate}
              onRetake={actions.retake}
              onDelete={actions.remove}
              onMore={() => setPanel('more')}
            />
          </BottomBar>
        </Screen>
      </View>
      {panel === 'crop' && page.screenCopyPath && page.corners && (
        <View style={StyleSheet.absoluteFill}>
          <CropEditor
            photoPath={page.screenCopyPath}
            initialCorners={page.corners}
            onDone={crop}
            onCancel={closePanel}
          />
        </View>
      )}
      {panel === 'more' && (
        <MoreSheet index={index} pageCount={pages.length} actions={actions} onClose={closePanel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
