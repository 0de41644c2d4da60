import type { Entity } from '@/types/note';
import type { Sql } from '@/types/storage';
import { LIST, list } from '../index/lists';
import type { NormalizedName } from './normalize';

type EntityRow = Entity & NormalizedName;

const hasMixedCase = (name: string) => name !== name.toLowerCase() && name !== name.toUpperCase();

/** A name that one note shows to be a person or a place is that in the notes that left it open. */
async function entityFor(sql: Sql, found: NormalizedName, namesakes: EntityRow[]) {
  const known =
    namesakes.find(({ type }) => type === found.type) ??
    namesakes.find(({ type }) => type === 'topic' || found.type === 'topic');
  if (!known) {
    return sql.query<{ id: number }>(
      'INSERT INTO entities (type, name, normalized) VALUES (?, ?, ?) RETURNING id',
      [found.type, found.name, found.normalized],
    );
  }
  const type = known.type === 'topic' ? found.type : known.type;
  const name = hasMixedCase(found.name) && !hasMixedCase(known.name) ? found.name : known.name;
  if (type !== known.type || name !== known.name) {
    await sql.query('UPDATE entities SET type = ?, name = ? WHERE id = ?', [type, name, known.id]);
  }
  return [known];
}

/** Makes these the note's names. One that it had already keeps its id. */
export async function replaceMentions(sql: Sql, key: number, names: NormalizedName[]) {
  const known = await sql.query<EntityRow>(
    `SELECT id, type, name, normalized FROM entities WHERE normalized IN ${LIST}`,
    [list(names.map(({ normalized }) => normalized))],
  );
  const ids: number[] = [];
  for (const found of names) {
    const namesakes = known.filter(({ normalized }) => normalized === found.normalized);
    for (const { id } of await entityFor(sql, found, namesakes)) ids.push(id);
  }
  await sql.query(`DELETE FROM mentions WHERE key = ? AND entity NOT IN ${LIST}`, [key, list(ids)]);
  await sql.query(
    `INSERT INTO mentions SELECT ?, value, key FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET place = excluded.place`,
    [key, list(ids)],
  );
}

/** An Indexer would also do this at every save, and the chips would blink while the user types. */
export async function forgetDepartedNotes(sql: Sql) {
  const departed = await sql.query<{ key: number }>(
    'SELECT key FROM named_pieces EXCEPT SELECT key FROM notes WHERE fault IS NULL',
  );
  const keys = list(departed.map(({ key }) => key));
  await sql.query(`DELETE FROM mentions WHERE key IN ${LIST}`, [keys]);
  await sql.query(`DELETE FROM named_pieces WHERE key IN ${LIST}`, [keys]);
}
