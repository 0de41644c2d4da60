export default `
CREATE TABLE entities (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  normalized TEXT NOT NULL,
  note_count INTEGER NOT NULL DEFAULT 0,
  UNIQUE (normalized, type)
);
CREATE INDEX entities_by_count ON entities (note_count);

CREATE TABLE mentions (
  key INTEGER NOT NULL,
  entity INTEGER NOT NULL,
  place INTEGER NOT NULL, -- among the note's names
  PRIMARY KEY (key, entity)
) WITHOUT ROWID;
CREATE INDEX mentions_by_entity ON mentions (entity);

CREATE TRIGGER mention_added AFTER INSERT ON mentions BEGIN
  UPDATE entities SET note_count = note_count + 1 WHERE id = new.entity;
END;
CREATE TRIGGER mention_removed AFTER DELETE ON mentions BEGIN
  UPDATE entities SET note_count = note_count - 1 WHERE id = old.entity;
  DELETE FROM entities WHERE id = old.entity AND note_count = 0;
END;

-- What each piece of a note's text names, so that an edit reads only the pieces that changed.
CREATE TABLE named_pieces (
  key INTEGER NOT NULL,
  hash INTEGER NOT NULL,
  names TEXT NOT NULL,
  PRIMARY KEY (key, hash)
) WITHOUT ROWID;
`;
