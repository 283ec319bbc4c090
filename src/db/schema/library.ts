/**
 * Columns are named as in src/model. Lists and boxes are stored as JSON. The folded columns are for
 * searching and sorting, and `countdownFrom` is explained in src/rules/trash.ts.
 */
export const LIBRARY_TABLES = `
  CREATE TABLE vaults (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    preset INTEGER NOT NULL,
    locked INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX vaultsInOrder ON vaults (sortOrder, id);

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    foldedName TEXT NOT NULL,
    color TEXT NOT NULL
  );

  CREATE TABLE signatures (
    id TEXT PRIMARY KEY,
    strokes TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    foldedTitle TEXT NOT NULL,
    vaultId TEXT NOT NULL REFERENCES vaults,
    filedBy TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    pdfPath TEXT,
    ocrState TEXT NOT NULL,
    syncState TEXT NOT NULL,
    deletedAt INTEGER,
    countdownFrom INTEGER
  );
  CREATE INDEX documentsByDate ON documents (createdAt);
  CREATE INDEX documentsByVault ON documents (vaultId, deletedAt, createdAt);
  CREATE INDEX documentsInTrash ON documents (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE documentTags (
    documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (documentId, tagId)
  );
  CREATE INDEX documentsByTag ON documentTags (tagId);

  CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    originalImagePath TEXT NOT NULL,
    processedImagePath TEXT,
    thumbnailPath TEXT,
    corners TEXT NOT NULL,
    rotation INTEGER NOT NULL,
    filter TEXT NOT NULL,
    stage TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    ocrText TEXT NOT NULL,
    ocrBlocks TEXT NOT NULL
  );
  CREATE INDEX pagesInOrder ON pages (documentId, position);
  CREATE INDEX pagesByStage ON pages (stage);

  CREATE TABLE annotations (
    id TEXT PRIMARY KEY,
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    kind TEXT NOT NULL,
    points TEXT NOT NULL,
    rect TEXT NOT NULL,
    color TEXT NOT NULL,
    strokeWidth REAL NOT NULL,
    text TEXT,
    signatureId TEXT,
    signatureStrokes TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX annotationsInOrder ON annotations (pageId, position);
`;
