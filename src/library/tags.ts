import { editDocument, getDocument } from '@/db/documents';
import { deleteTag, listDocumentIdsWithTag, listTags, putTag } from '@/db/tags';
import type { Tag } from '@/model/tag';
import { UserError } from '@/model/UserError';
import { checkedUniqueName } from '@/rules/names';
import { allowsAnotherTag, ProRequiredError } from '@/rules/plans';

import type { Library } from './Library';

function nextColour(palette: string[], tags: Tag[]): string {
  const unused = palette.find((colour) => tags.every((tag) => tag.color !== colour));
  return unused ?? palette[tags.length % palette.length];
}

export function createTag(library: Library, typedName: string, palette: string[]): Promise<Tag> {
  return library.db.write(async (transaction) => {
    const tags = await listTags(transaction);
    if (!allowsAnotherTag(library.plan(), tags)) throw new ProRequiredError('tags');

    const id = library.services.newId();
    const name = checkedUniqueName('tag', { id, name: typedName }, tags);
    const tag = { id, name, color: nextColour(palette, tags) };
    await putTag(transaction, tag);
    return tag;
  });
}

export function renameTag({ db }: Library, id: string, typedName: string): Promise<void> {
  return db.write(async (transaction) => {
    const tags = await listTags(transaction);
    const tag = tags.find((candidate) => candidate.id === id);
    if (!tag) throw new UserError('This tag has been deleted.');

    const name = checkedUniqueName('tag', { id, name: typedName }, tags);
    await putTag(transaction, { ...tag, name });
  });
}

export function removeTag({ db, services }: Library, id: string): Promise<void> {
  return db.write(async (transaction) => {
    const documentIds = await listDocumentIdsWithTag(transaction, id);
    await deleteTag(transaction, id);
    for (const documentId of documentIds) {
      await editDocument(transaction, documentId, services.clock.now());
    }
  });
}

/** Puts a tag on documents, or takes it off. Those that are as asked already are not edited. */
export function setTagged(
  { db, services }: Library,
  documentIds: string[],
  tagId: string,
  tagged: boolean,
): Promise<void> {
  return db.write(async (transaction) => {
    for (const id of documentIds) {
      const document = await getDocument(transaction, id);
      if (!document || document.tagIds.includes(tagId) === tagged) continue;

      const others = document.tagIds.filter((other) => other !== tagId);
      const tagIds = tagged ? [...others, tagId] : others;
      await editDocument(transaction, id, services.clock.now(), { tagIds });
    }
  });
}
