import { documentFolder } from '@/model/paths';

/** A bundle names its images without a folder, since each device puts them in the document's own. */
export function imagePath(documentId: string, name: string): string {
  return `${documentFolder(documentId)}/${name}`;
}
