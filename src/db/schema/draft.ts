function sweepAfter(name: string, event: string, documentId: string): string {
  return `
    CREATE TRIGGER sweepAfter${name} AFTER ${event} BEGIN
      INSERT INTO foldersToSweep (documentId) VALUES (${documentId}) ON CONFLICT DO NOTHING;
    END;`;
}

export const DRAFT_TABLES = `
  -- One row at most, with the draft as JSON, so that every change to it is a single write.
  CREATE TABLE draft (
    id TEXT PRIMARY KEY CHECK (id = 'current'),
    documentId TEXT NOT NULL,
    content TEXT NOT NULL
  );

  -- The quota is stored elsewhere, so Save notes here what it has yet to charge.
  CREATE TABLE unchargedScans (id TEXT PRIMARY KEY);

  -- The documents that changed since the last launch: only their folders can hold stray files.
  CREATE TABLE foldersToSweep (documentId TEXT PRIMARY KEY);
  ${sweepAfter('DraftDelete', 'DELETE ON draft', 'old.documentId')}
  ${sweepAfter('DocumentInsert', 'INSERT ON documents', 'new.id')}
  ${sweepAfter('DocumentUpdate', 'UPDATE ON documents', 'new.id')}
  ${sweepAfter('DocumentDelete', 'DELETE ON documents', 'old.id')}
  ${sweepAfter('PageUpdate', 'UPDATE ON pages', 'new.documentId')}
`;
