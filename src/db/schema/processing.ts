export const PROCESSING_TABLES = `
  -- The photos that the page queue has turned upright, so that it never overrules the user.
  CREATE TABLE turnedPhotos (
    pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    originalImagePath TEXT NOT NULL
  );

  -- How many times in a row a step on a page began and never ended.
  CREATE TABLE unfinishedSteps (
    pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    attempts INTEGER NOT NULL
  );
`;
