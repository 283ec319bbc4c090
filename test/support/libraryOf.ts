import { listAnnotatedPages } from '@/db/annotations';
import { getDocument } from '@/db/documents';
import { listSignatures } from '@/db/signatures';
import { listTags } from '@/db/tags';
import { listVaults } from '@/db/vaults';
import type { Core } from '@/store/Core';

type Device = Pick<Core, 'db' | 'services'>;

async function describePages({ db, services }: Device, documentId: string) {
  const pages = [];
  for (const page of await listAnnotatedPages(db, documentId)) {
    const paths = [page.originalImagePath, page.processedImagePath!, page.thumbnailPath!];
    pages.push({ ...page, checksums: await Promise.all(paths.map(services.files.checksum)) });
  }
  return pages;
}

/** All that the user has stored, which should be the same on every device and in every release. */
export async function libraryOf(device: Device) {
  const { db } = device;
  const rows = await db.all<{ id: string }>('SELECT id FROM documents ORDER BY title, id');
  const documents = [];
  for (const { id } of rows) {
    const { pdfPath, syncState, ...document } = (await getDocument(db, id))!;
    documents.push({ ...document, pages: await describePages(device, id) });
  }
  return {
    documents,
    vaults: await listVaults(db),
    tags: await listTags(db),
    signatures: await listSignatures(db),
  };
}
