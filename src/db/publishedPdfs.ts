import type { Reader, Transaction } from './Database';

export interface PdfToPublish {
  id: string;
  title: string;
  pdfPath: string;
  /** 1 if this device has put an earlier PDF of the document in the cloud. */
  replacesOwn: number;
}

const PUBLIC_DOCUMENTS = `
  SELECT documents.id, title, pdfPath FROM documents JOIN vaults ON vaults.id = vaultId
  WHERE deletedAt IS NULL AND NOT locked`;

/** Those that are locked away, in the trash or purged. */
export async function listPrivateDocumentIds(reader: Reader): Promise<string[]> {
  const query = `SELECT id FROM syncRecords EXCEPT SELECT id FROM (${PUBLIC_DOCUMENTS})`;
  const rows = await reader.all<{ id: string }>(query);
  return rows.map(({ id }) => id);
}

/** One at a time, so that a vault that is locked halfway through stops its PDFs at once. */
export async function nextPdfToPublish(reader: Reader): Promise<PdfToPublish | undefined> {
  const [next] = await reader.all<PdfToPublish>(
    `SELECT wanted.*, sent.id IS NOT NULL AS replacesOwn
     FROM (${PUBLIC_DOCUMENTS}) AS wanted
     JOIN syncRecords ON syncRecords.id = wanted.id
     LEFT JOIN publishedPdfs AS sent ON sent.id = wanted.id
     WHERE wanted.pdfPath IS NOT NULL
       AND (sent.title, sent.pdfPath) IS NOT (wanted.title, wanted.pdfPath)
     LIMIT 1`,
  );
  return next;
}

export function markPdfPublished(transaction: Transaction, pdf: PdfToPublish): Promise<void> {
  return transaction.run(
    'REPLACE INTO publishedPdfs (id, title, pdfPath) SELECT id, ?, ? FROM documents WHERE id = ?',
    [pdf.title, pdf.pdfPath, pdf.id],
  );
}

export function markPdfsUnpublished(transaction: Transaction, ids: string[]): Promise<void> {
  return transaction.run('DELETE FROM publishedPdfs WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
