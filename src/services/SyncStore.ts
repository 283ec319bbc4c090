import type { Bundle, Version } from '@/model/bundle';

/** Why a bundle was passed over. None of these stops the others from syncing. */
export type SyncProblem = 'waiting' | 'busy' | 'damaged' | 'tooNew' | 'missingImage';

/** Asked before each image. A transfer that it stops ends as "waiting". */
export type MayGoOn = () => boolean;

export interface CloudChanges {
  /** Bundles with a version that this device has not seen. */
  changed: string[];
  /** Bundles for which the cloud lacks this device's version, or still holds older ones. */
  behind: string[];
}

/** The user's own cloud. A call rejects when the cloud refuses or cannot be reached. */
export interface SyncStore {
  /** As the user knows it, such as "iCloud". */
  name: string;
  /** Asks for access to the user's account, where the platform needs that. */
  signIn(): Promise<void>;
  status(): Promise<'available' | 'unavailable'>;

  /** Uploads the images that the cloud lacks, then the bundle, then removes what it replaces. */
  push(documentId: string, bundle: Bundle, mayGoOn: MayGoOn): Promise<SyncProblem | null>;
  /** Compares the cloud with the versions that this device has. It transfers no bundle. */
  pull(since: Map<string, Version>): Promise<CloudChanges>;
  /** The latest versions of one bundle. More than one is a conflict. */
  resolve(documentId: string): Promise<{ bundles: Bundle[]; problems: SyncProblem[] }>;
  /** Downloads and checks the images that the document's folder lacks. */
  fetchImages(documentId: string, bundle: Bundle, mayGoOn: MayGoOn): Promise<SyncProblem | null>;

  /** The folder that the user sees on a computer. */
  listPdfs(): Promise<string[]>;
  putPdf(name: string, path: string): Promise<void>;
  removePdf(name: string): Promise<void>;
  eraseBundles(): Promise<void>;
}
