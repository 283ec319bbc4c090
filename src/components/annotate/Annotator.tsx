import { StyleSheet, View } from 'react-native';

import { PageTurner } from '@/components/stage/PageTurner';
import { usePageView } from '@/components/stage/usePageView';
import { EditorHeader, EmptyState, IconButton } from '@/components/ui';
import { goBack } from '@/hooks/navigation';
import { useAttempt } from '@/hooks/useAttempt';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { AnnotatedPage } from '@/model/annotation';
import { space } from '@/theme';

import { MarkStage } from './MarkStage';
import { Toolbox } from './Toolbox';
import { useMarkEditor, type MarkEditor } from './useMarkEditor';
import { useTools } from './useTools';

function Workbench({ editor }: { editor: MarkEditor }) {
  const view = usePageView(editor.page);
  const tools = useTools();
  return (
    <>
      <MarkStage editor={editor} view={view} brush={tools.brush} />
      <Toolbox editor={editor} tools={tools} view={view} />
    </>
  );
}

export function Annotator({
  pages,
  firstPageId,
}: {
  pages: AnnotatedPage[];
  firstPageId?: string;
}) {
  const editor = useMarkEditor(pages, firstPageId);
  const attempt = useAttempt();
  const { page, hasChanges } = editor;
  const leave = useDiscardGuard(hasChanges, {
    title: 'Discard your changes?',
    message: 'The marks that you added or changed have not been saved.',
  });

  async function save(): Promise<void> {
    if (await attempt(editor.save)) leave();
  }

  const index = pages.indexOf(page);
  const isRendered = page.stage !== 'toRender' && page.stage !== 'renderFailed';

  return (
    <>
      <EditorHeader
        title="Annotate"
        onClose={goBack}
        action={{ label: 'Save', onPress: save, disabled: !hasChanges }}
      />
      <View style={styles.bar}>
        {pages.length > 1 && (
          <PageTurner
            label={`${index + 1} of ${pages.length}`}
            index={index}
            count={pages.length}
            onTurn={(turned) => editor.showPage(pages[turned].id)}
          />
        )}
        <View style={styles.history}>
          <IconButton icon="arrow-undo" label="Undo" disabled={!hasChanges} onPress={editor.undo} />
          <IconButton
            icon="arrow-redo"
            label="Redo"
            disabled={!editor.canRedo}
            onPress={editor.redo}
          />
        </View>
      </View>
      {isRendered ? (
        <Workbench editor={editor} />
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title="This page is not ready"
          message="Save any marks that you have made, and come back once it shows in the document."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  history: { flexDirection: 'row', gap: space.sm, marginLeft: 'auto' },
});
