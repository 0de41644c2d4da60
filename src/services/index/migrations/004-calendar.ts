export default `
-- Times stay as the file gives them, since a repeat's local time follows the phone's time zone.
CREATE TABLE reminders (
  key INTEGER PRIMARY KEY,
  fields TEXT NOT NULL,
  first_at INTEGER NOT NULL,
  last_at INTEGER NOT NULL
);
CREATE INDEX reminders_by_last ON reminders (last_at, first_at);
`;
