import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignatureTile } from '@/components/signature/SignatureTile';
import type { PageView } from '@/components/stage/usePageView';
import { ActionRow, ActionTile, BottomBar, type IconName, PromptDialog } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { retype, textMark } from '@/imaging/annotations/textMark';
import type { Annotation, Signature } from '@/model/annotation';
import { signatureMark, type NewMark } from '@/rules/marks/marks';
import { contentColumn, space, TOUCH_TARGET } from '@/theme';
import { INK_COLOURS } from '@/theme/marks';

import { BrushOptions } from './BrushOptions';
import { SelectionOptions } from './SelectionOptions';
import type { MarkEditor } from './useMarkEditor';
import type { Tool, Tools } from './useTools';

const TOOLS: { tool: Tool; icon: IconName; label: string }[] = [
  { tool: 'move', icon: 'move-outline', label: 'Move' },
  { tool: 'highlight', icon: 'brush-outline', label: 'Highlight' },
  { tool: 'ink', icon: 'pencil-outline', label: 'Pen' },
];

interface ToolboxProps {
  editor: MarkEditor;
  tools: Tools;
  view: PageView;
}

/** The row of tools, beneath the options of the one in hand. */
export function Toolbox({ editor, tools, view }: ToolboxProps) {
  const { services } = useApp();
  const [typing, setTyping] = useState<{ mark?: Annotation } | null>(null);
  const { page } = editor;

  function takeUp(tool: Tool): void {
    tools.setTool(tool);
    editor.select(undefined);
  }

  /** Text and signatures land in the middle of the view, ready to be dragged into place. */
  function addSelected(mark: NewMark): void {
    tools.setTool('move');
    editor.select(editor.add(mark));
  }

  function sign(signature: Signature): void {
    addSelected(signatureMark(signature, INK_COLOURS.Black, view.centre(), page));
  }

  function submitText(text: string): void {
    if (typing?.mark) editor.replace(retype(services, typing.mark, text, page));
    else addSelected(textMark(services, { text, color: INK_COLOURS.Black }, view.centre(), page));
  }

  return (
    <BottomBar>
      <View style={styles.options}>
        {tools.brush && !editor.selected ? (
          <BrushOptions brush={tools.brush} onChange={tools.setBrush} />
        ) : (
          <SelectionOptions editor={editor} onEditText={(mark) => setTyping({ mark })} />
        )}
      </View>
      <ActionRow>
        {TOOLS.map(({ tool, ...tile }) => (
          <ActionTile
            key={tool}
            {...tile}
            selected={tool === tools.tool}
            onPress={() => takeUp(tool)}
          />
        ))}
        <ActionTile icon="text-outline" label="Text" onPress={() => setTyping({})} />
        <SignatureTile onChoose={sign} />
      </ActionRow>
      {typing && (
        <PromptDialog
          title={typing.mark ? 'Edit text' : 'Add text'}
          label="Your text"
          initialValue={typing.mark?.text ?? ''}
          confirmLabel="Done"
          multiline
          onSubmit={submitText}
          onClose={() => setTyping(null)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  options: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    minHeight: TOUCH_TARGET,
    marginTop: space.sm,
    paddingHorizontal: space.sm,
  },
});
