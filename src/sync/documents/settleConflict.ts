import isEqual from 'fast-deep-equal';
import { v5 as deriveId } from 'uuid';

import {
  includesVersion,
  type Bundle,
  type BundleContent,
  type DocumentContent,
} from '@/model/bundle';
import { MAX_TITLE_LENGTH } from '@/model/document';

import { bundleOf, editedVersion } from '../versions';

const COPY_SUFFIX = ' (conflict copy)';

export interface ConflictCopy {
  id: string;
  bundle: Bundle;
}

interface Settlement {
  winner: Bundle;
  loser: Bundle;
  /** The loser as a document of its own, unless nothing would be lost without it. */
  copy: ConflictCopy | null;
}

/** Compared in turn: an edit beats a deletion, and then the newer beats the older. */
function standingOf({ content }: Bundle): [presence: number, updatedAt: number] {
  if (content.kind !== 'document') return [0, 0];
  return [content.document.deletedAt === null ? 2 : 1, content.document.updatedAt];
}

function outranks(one: Bundle, other: Bundle): boolean {
  const [presence, updatedAt] = standingOf(one);
  const [otherPresence, otherUpdatedAt] = standingOf(other);
  if (presence !== otherPresence) return presence > otherPresence;
  if (updatedAt !== otherUpdatedAt) return updatedAt > otherUpdatedAt;
  return one.version.edit > other.version.edit;
}

function substanceOf(content: BundleContent) {
  if (content.kind !== 'document') return null;
  const { title, vaultId, tagIds } = content.document;
  return { title, vaultId, tagIds, pages: content.pages };
}

function titleOfCopy(title: string): string {
  const characters = [...title];
  while (characters.join('').length + COPY_SUFFIX.length > MAX_TITLE_LENGTH) characters.pop();
  return characters.join('') + COPY_SUFFIX;
}

/** Its ids all follow from the losing edit, so every device that makes this copy makes the same one. */
function copyOf(content: DocumentContent, edit: string): ConflictCopy {
  const pages = content.pages.map((page) => ({
    ...page,
    id: deriveId(page.id, edit),
    annotations: page.annotations.map((mark) => ({ ...mark, id: deriveId(mark.id, edit) })),
  }));
  const document = { ...content.document, title: titleOfCopy(content.document.title) };
  const version = editedVersion(edit, undefined);
  return { id: edit, bundle: bundleOf({ version, images: {} }, { ...content, document, pages }) };
}

/** For two versions of which neither descends from the other. Every device decides alike. */
export function settleConflict(one: Bundle, other: Bundle): Settlement {
  // One side may only be an earlier merge, of an edit that the other has dealt with already.
  const oneIsOld = includesVersion(other.version, one.version.edit);
  const otherIsOld = includesVersion(one.version, other.version.edit);
  const oneWins = oneIsOld === otherIsOld ? outranks(one, other) : otherIsOld;
  const [winner, loser] = oneWins ? [one, other] : [other, one];

  const { content, version } = loser;
  const losesNothing =
    oneIsOld || otherIsOld || isEqual(substanceOf(content), substanceOf(winner.content));
  if (losesNothing || content.kind !== 'document') return { winner, loser, copy: null };
  return { winner, loser, copy: copyOf(content, version.edit) };
}
