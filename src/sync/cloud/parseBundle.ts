import { z } from 'zod';

import {
  BUNDLE_FORMAT,
  bundleSchema,
  imageNamesOf,
  LIBRARY_BUNDLE_ID,
  type Bundle,
} from '@/model/bundle';
import { parseJson } from '@/rules/parseJson';

const newerBundleSchema = z.object({ format: z.number().gt(BUNDLE_FORMAT) });

function isWhole({ content, images }: Bundle): boolean {
  if (content.kind !== 'document') return true;
  const vault = content.entries.find(({ id }) => id === content.document.vaultId);
  return vault?.item?.kind === 'vault' && imageNamesOf(content).every((name) => name in images);
}

/** Checks what the cloud holds under the name of this document and version. */
export function parseBundle(
  text: string,
  documentId: string,
  versionId: string,
): Bundle | 'damaged' | 'tooNew' {
  const json = parseJson(text);
  if (newerBundleSchema.safeParse(json).success) return 'tooNew';

  const { data: bundle } = bundleSchema.safeParse(json);
  if (!bundle || !isWhole(bundle)) return 'damaged';

  const isLibrary = bundle.content.kind === 'library';
  const fitsName =
    bundle.version.id === versionId && isLibrary === (documentId === LIBRARY_BUNDLE_ID);
  return fitsName ? bundle : 'damaged';
}
