export default `
CREATE TABLE purchases (
  key INTEGER PRIMARY KEY,
  merchant TEXT NOT NULL,
  merchant_words TEXT NOT NULL,
  minor INTEGER NOT NULL,
  currency TEXT NOT NULL,
  paid_at INTEGER NOT NULL,
  card TEXT
);
CREATE INDEX purchases_by_time ON purchases (paid_at);
`;
