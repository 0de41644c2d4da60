import { partition } from 'es-toolkit/array';
import { clipToTokens, OPENING_ROOM } from '@/types/modelRoom';
import type { Note } from '@/types/note';
import type { Sql } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { enterNames, settleNames, UNSURE_MENTIONS } from './entities';
import { normalizeName } from './normalize';
import { rankNames, type Tally } from './rank';

const MOST_NAMES_A_NOTE = 200;

async function namesOf(sql: Sql, { key, body }: Note) {
  const tallies = await sql.query<Tally>(
    `SELECT found.value ->> 'type' AS type, found.value ->> 'name' AS name, count(*) AS count
     FROM named_pieces, json_each(names) AS found WHERE named_pieces.key = ? GROUP BY 1, 2
     ORDER BY found.value ->> 'type' = 'unsure', count DESC, min(found.key) LIMIT ?`,
    [key, MOST_NAMES_A_NOTE],
  );
  const suggested = await sql.query<{ name: string }>(
    'SELECT name FROM suggested_topics WHERE key = ?',
    [key],
  );
  // The model may have made a topic up, or the note may have changed since.
  const opening = suggested.length > 0 ? normalizeName(clipToTokens(body, OPENING_ROOM)) : '';
  const topics = suggested
    .map(({ name }) => name)
    .filter((name) => opening.includes(normalizeName(name)));
  return rankNames(tallies, topics);
}

async function unlink(sql: Sql, keys: number[]): Promise<number[]> {
  const unlinked = await sql.query<{ entity: number }>(
    `DELETE FROM mentions WHERE key IN ${LIST} RETURNING entity`,
    [list(keys)],
  );
  return unlinked.map(({ entity }) => entity);
}

/** Links a note to what its pieces name. A name that it had already keeps its id. */
export async function linkNote(sql: Sql, note: Note) {
  const { key } = note;
  const [unsure, sure] = partition(await namesOf(sql, note), ({ type }) => type === 'unsure');
  await sql.query('DELETE FROM unsure_names WHERE key = ?', [key]);
  await sql.query('INSERT INTO unsure_names SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)', [
    key,
    JSON.stringify(unsure.map(({ normalized, name }) => [normalized, name !== name.toLowerCase()])),
  ]);
  const before = await unlink(sql, [key]);
  const ids = await enterNames(sql, sure);
  await sql.query(
    `INSERT OR IGNORE INTO mentions SELECT ?, value ->> 0, key, value ->> 1 FROM json_each(?)
     UNION ALL ${UNSURE_MENTIONS} AND key = ?`,
    [key, JSON.stringify(sure.map(({ type }, place) => [ids[place], type])), key],
  );
  await settleNames(sql, [...before, ...ids]);
}

/** An Indexer would also do this at every save, and the chips would blink while the user types. */
export async function forgetDepartedNotes(sql: Sql) {
  const departed = await sql.query<{ key: number }>(
    `SELECT key FROM named_pieces UNION SELECT key FROM suggested_topics
     EXCEPT SELECT key FROM notes WHERE fault IS NULL`,
  );
  const keys = departed.map(({ key }) => key);
  for (const table of ['unsure_names', 'suggested_topics', 'named_pieces']) {
    await sql.query(`DELETE FROM ${table} WHERE key IN ${LIST}`, [list(keys)]);
  }
  await settleNames(sql, await unlink(sql, keys));
}
