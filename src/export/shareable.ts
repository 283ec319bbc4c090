import { listAnnotatedPages } from '@/db/annotations';
import type { Reader } from '@/db/Database';
import { getDocument } from '@/db/documents';
import type { AnnotatedPage } from '@/model/annotation';
import type { ScanDocument } from '@/model/document';
import { UserError } from '@/model/UserError';
import { PRESET_VAULT_IDS } from '@/model/vault';

/** A PDF is put together in memory. */
const MAX_PAGES = 200;

export interface SharedPage extends AnnotatedPage {
  /** From 1, counted through all the documents. */
  number: number;
}

/** One or several documents, seen as one. */
export interface Shareable {
  title: string;
  pages: SharedPage[];
  /** Whether any of it is filed in the IDs vault. */
  holdsId: boolean;
}

export async function readShareable(reader: Reader, documentIds: string[]): Promise<Shareable> {
  const documents: ScanDocument[] = [];
  const pages: AnnotatedPage[] = [];
  for (const id of documentIds) {
    const document = await getDocument(reader, id);
    if (!document) throw new UserError('This document is no longer here.');
    documents.push(document);
    pages.push(...(await listAnnotatedPages(reader, id)));
    if (pages.length > MAX_PAGES) {
      throw new UserError(`One PDF can hold ${MAX_PAGES} pages. Choose fewer documents.`);
    }
  }

  const [first, ...others] = documents;
  if (!first) throw new UserError('Choose a document to share in the Library.');
  return {
    title: others.length === 0 ? first.title : `${first.title} and ${others.length} more`,
    pages: pages.map((page, index) => ({ ...page, number: index + 1 })),
    holdsId: documents.some(({ vaultId }) => vaultId === PRESET_VAULT_IDS.ids),
  };
}
