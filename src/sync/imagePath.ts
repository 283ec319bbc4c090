import { documentFolder } from '@/model/paths';

/** A bundle names its images without a folder, since each device puts them in the document's own. */
export function imageName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function imagePath(documentId: string, name: string): string {
  return `${documentFolder(documentId)}/${name}`;
}
