export const SYNC_TABLES = `
  -- One row for each bundle. It outlives its document, which is how a purge is noticed.
  CREATE TABLE syncRecords (
    id TEXT PRIMARY KEY,
    version TEXT NOT NULL,
    stamp TEXT NOT NULL,
    pushed INTEGER NOT NULL,
    images TEXT NOT NULL
  );

  -- Vaults, tags and signatures as sync last saw them.
  CREATE TABLE libraryEntries (id TEXT PRIMARY KEY, entry TEXT NOT NULL);

  -- What the cloud's visible folder is known to hold: the PDF of the document as it was at
  -- updatedAt, which here lies at pdfPath. Without a title, its name there has yet to be checked.
  CREATE TABLE publishedPdfs (
    id TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
    updatedAt INTEGER NOT NULL,
    pdfPath TEXT,
    title TEXT
  );
`;
