/** The photos that the page queue has turned upright, so that it never overrules the user. */
export const PROCESSING_TABLES = `
  CREATE TABLE turnedPhotos (
    pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    originalImagePath TEXT NOT NULL
  );
`;
