export default `
CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE notes (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  file_id TEXT, -- the id in the front matter, which a copied file shares with its original
  revision INTEGER NOT NULL UNIQUE,
  path TEXT NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  title TEXT NOT NULL,
  snippet TEXT NOT NULL,
  thumbnail TEXT,
  status TEXT NOT NULL,
  problem TEXT,
  fault TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  size INTEGER NOT NULL,
  modified_at INTEGER NOT NULL,
  read_at INTEGER NOT NULL
);
CREATE INDEX notes_by_path ON notes (path);
CREATE INDEX notes_by_name ON notes (name);
CREATE INDEX notes_by_update ON notes (updated_at, id);
CREATE INDEX notes_by_kind ON notes (kind, updated_at, id);
CREATE INDEX notes_by_creation ON notes (created_at);
CREATE INDEX copied_notes ON notes (file_id) WHERE file_id != id;

-- Apart from notes, so that listing reads no text.
CREATE TABLE texts (
  key INTEGER PRIMARY KEY,
  body_start INTEGER NOT NULL,
  fields TEXT NOT NULL,
  text TEXT NOT NULL
);

-- The rowid is the note's revision, so matches come newest first with no sorting.
CREATE VIRTUAL TABLE title_words USING fts5 (
  words, tokenize = "ascii tokenchars '_'", prefix = '1 2 3', content = '', contentless_delete = 1
);
CREATE VIRTUAL TABLE note_words USING fts5 (
  words, tokenize = "ascii tokenchars '_'", prefix = '1 2', content = '', contentless_delete = 1
);
-- A first scan commits many times, and merging after every fourth would slow it.
INSERT INTO note_words (note_words, rank) VALUES ('automerge', 12);

CREATE TABLE links (
  key INTEGER NOT NULL,
  target TEXT NOT NULL,
  name TEXT NOT NULL,
  PRIMARY KEY (key, target)
) WITHOUT ROWID;
CREATE INDEX links_by_name ON links (name);

CREATE TABLE jobs (
  key INTEGER NOT NULL,
  name TEXT NOT NULL,
  revision INTEGER NOT NULL,
  PRIMARY KEY (key, name)
) WITHOUT ROWID;
CREATE INDEX jobs_in_order ON jobs (name, revision);
`;
