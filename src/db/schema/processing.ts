export const PROCESSING_TABLES = `
  -- The pages that were turned after Save. The page queue leaves them, so it never overrules the user.
  CREATE TABLE turnedPages (pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE);

  -- How many times in a row a step began and never ended.
  CREATE TABLE unfinishedSteps (
    pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    attempts INTEGER NOT NULL
  );
`;
