import { IconButton, Text } from '@/components/ui';
import type { Annotation } from '@/model/annotation';
import { boundsOf, placeMark, resizeBox } from '@/rules/marks/marks';
import { INK_COLOURS } from '@/theme/marks';

import { Swatches } from './Swatches';
import type { MarkEditor } from './useMarkEditor';

const SIZE_STEP = 1.15;
const WRITING_COLOURS = { Black: INK_COLOURS.Black, Blue: INK_COLOURS.Blue };

interface SelectionOptionsProps {
  editor: MarkEditor;
  onEditText(mark: Annotation): void;
}

export function SelectionOptions({ editor, onEditText }: SelectionOptionsProps) {
  const { page, selected, replace, remove } = editor;
  if (!selected) {
    return (
      <Text variant="supporting" colour="secondary" numberOfLines={1} inBar>
        Tap a mark to change it
      </Text>
    );
  }

  const resize = (factor: number) =>
    replace(placeMark(selected, resizeBox(boundsOf(selected, page), factor, 'centre'), page));

  return (
    <>
      {selected.rect && (
        <Swatches
          colours={WRITING_COLOURS}
          chosen={selected.color}
          onChoose={(color) => replace({ ...selected, color })}
        />
      )}
      <IconButton icon="remove" label="Smaller" onPress={() => resize(1 / SIZE_STEP)} />
      <IconButton icon="add" label="Larger" onPress={() => resize(SIZE_STEP)} />
      {selected.kind === 'text' && (
        <IconButton icon="text-outline" label="Edit text" onPress={() => onEditText(selected)} />
      )}
      <IconButton
        icon="trash-outline"
        label="Remove"
        variant="danger"
        onPress={() => remove(selected)}
      />
    </>
  );
}
