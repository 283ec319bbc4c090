/**
 * Each page's folded text, and a trigram index over it. Triggers keep the index in step, also when
 * a page goes with its document. With secure-delete, FTS5 takes a deleted page's entries out at
 * once, where it would otherwise only mark them. It rewrites a block of the index for each, which
 * is quicker with blocks of 1000 bytes than with the usual 4050.
 */
export const SEARCH_TABLES = `
  CREATE TABLE searchTexts (
    id INTEGER PRIMARY KEY,
    pageId TEXT NOT NULL UNIQUE REFERENCES pages (id) ON DELETE CASCADE,
    documentId TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX searchTextsByDocument ON searchTexts (documentId);

  CREATE VIRTUAL TABLE searchIndex USING fts5 (
    text,
    content = searchTexts,
    content_rowid = id,
    columnsize = 0,
    tokenize = 'trigram case_sensitive 1'
  );
  INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 1);
  INSERT INTO searchIndex (searchIndex, rank) VALUES ('pgsz', 1000);

  CREATE TRIGGER indexText AFTER INSERT ON searchTexts BEGIN
    INSERT INTO searchIndex (rowid, text) VALUES (new.id, new.text);
  END;
  CREATE TRIGGER unindexText AFTER DELETE ON searchTexts BEGIN
    INSERT INTO searchIndex (searchIndex, rowid, text) VALUES ('delete', old.id, old.text);
  END;
`;
