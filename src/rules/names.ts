import { MAX_TITLE_LENGTH } from '@/model/document';
import { MAX_TAG_NAME_LENGTH } from '@/model/tag';
import { UserError } from '@/model/UserError';
import { MAX_VAULT_NAME_LENGTH } from '@/model/vault';

/** Tells a form to show the message under its name field. */
export class NameError extends UserError {}

const MAX_LENGTHS = {
  document: MAX_TITLE_LENGTH,
  vault: MAX_VAULT_NAME_LENGTH,
  tag: MAX_TAG_NAME_LENGTH,
};
type Kind = keyof typeof MAX_LENGTHS;

const BLANKS = /[\s\p{Cc}]+/gu;
const SOMETHING_VISIBLE = /[\p{L}\p{N}\p{P}\p{S}\p{Extended_Pictographic}]/u;
const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

/** A typed name on one line and trimmed, or a NameError that says what is wrong with it. */
export function checkedName(kind: Kind, typed: string): string {
  const name = typed.normalize('NFC').replace(BLANKS, ' ').trim();
  if (!SOMETHING_VISIBLE.test(name)) throw new NameError(`Give the ${kind} a name.`);
  if (name.length > MAX_LENGTHS[kind]) {
    const hint = EMOJI.test(name) ? ' An emoji counts as two or more.' : '';
    throw new NameError(`Use at most ${MAX_LENGTHS[kind]} characters.${hint}`);
  }
  return name;
}

interface Named {
  id: string;
  name: string;
}

/** Like `checkedName`, and also refuses a name that another vault or tag has, in any case. */
export function checkedUniqueName(kind: Kind, typed: Named, existing: Named[]): string {
  const name = checkedName(kind, typed.name);
  const namesakes = existing.filter((other) => other.name.toLowerCase() === name.toLowerCase());
  // Two devices can each make the same name, and whichever has it may keep it.
  const isTaken = namesakes.length > 0 && !namesakes.some((other) => other.id === typed.id);
  if (isTaken) throw new NameError(`There is already a ${kind} called “${namesakes[0].name}”.`);
  return name;
}
