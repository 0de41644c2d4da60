export default `
-- The rowid is the note's key and the passage's place in it. Title and words are folded.
CREATE VIRTUAL TABLE passages USING fts5 (
  title, words, start UNINDEXED, finish UNINDEXED, tokenize = 'porter ascii'
);
INSERT INTO passages (passages, rank) VALUES ('automerge', 12);

-- A row outlives an edit to its note, so that an unchanged passage is not embedded again.
CREATE TABLE vectors (
  key INTEGER NOT NULL,
  hash INTEGER NOT NULL, -- of the embedded text
  passage INTEGER UNIQUE, -- null from an edit until the passage is found again
  model TEXT NOT NULL,
  sketch BLOB NOT NULL,
  vector BLOB NOT NULL,
  UNIQUE (key, hash)
);
CREATE INDEX sketches ON vectors (model, passage, sketch);

CREATE INDEX processing_notes ON notes (key) WHERE status = 'processing';
`;
