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
  seen_as TEXT, -- the type that this note gives it, or null if the note is unsure that it is a name
  PRIMARY KEY (key, entity)
) WITHOUT ROWID;
CREATE INDEX mentions_by_entity ON mentions (entity, seen_as);

CREATE TRIGGER mention_added AFTER INSERT ON mentions BEGIN
  UPDATE entities SET note_count = note_count + 1 WHERE id = new.entity;
END;
CREATE TRIGGER mention_removed AFTER DELETE ON mentions BEGIN
  UPDATE entities SET note_count = note_count - 1 WHERE id = old.entity;
END;
CREATE TRIGGER entity_removed AFTER DELETE ON entities BEGIN
  DELETE FROM mentions WHERE entity = old.id;
END;

-- Words that become mentions once another note shows them to be a name.
CREATE TABLE unsure_names (
  key INTEGER NOT NULL,
  normalized TEXT NOT NULL,
  is_capitalised INTEGER NOT NULL,
  PRIMARY KEY (key, normalized)
) WITHOUT ROWID;
CREATE INDEX unsure_names_by_name ON unsure_names (normalized);

-- What each piece of a note's text names, so that an edit reads only the pieces that changed.
CREATE TABLE named_pieces (
  key INTEGER NOT NULL,
  hash INTEGER NOT NULL,
  names TEXT NOT NULL,
  PRIMARY KEY (key, hash)
) WITHOUT ROWID;

CREATE TABLE suggested_topics (
  key INTEGER NOT NULL,
  name TEXT NOT NULL,
  PRIMARY KEY (key, name)
) WITHOUT ROWID;
`;
