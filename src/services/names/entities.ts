import type { Entity } from '@/types/note';
import type { Sql } from '@/types/storage';
import { LIST, list } from '../index/lists';
import type { NormalizedName } from './normalize';

/**
 * The mentions that unsure names make, placed after a note's own. A topic needs a capital, or it
 * would gather every use of a word.
 */
export const UNSURE_MENTIONS = `SELECT key, id, 1000, NULL
  FROM unsure_names JOIN entities USING (normalized) WHERE (type != 'topic' OR is_capitalised)`;

/** São Paulo is shown rather than Sao Paulo, and that rather than SAO PAULO. */
const careIn = (name: string) =>
  2 * Number(name !== name.toLowerCase() && name !== name.toUpperCase()) +
  Number(/[^\0-\x7f]/.test(name));

/** The id of each name, adding those that are new. Only a person and a place can be namesakes. */
export async function enterNames(sql: Sql, names: NormalizedName[]): Promise<number[]> {
  const rows = await sql.query<Entity & { normalized: string }>(
    `SELECT id, type, name, normalized FROM entities WHERE normalized IN ${LIST}`,
    [list(names.map(({ normalized }) => normalized))],
  );
  const ids: number[] = [];
  const added: number[] = [];
  for (const { type, name, normalized } of names) {
    const namesakes = rows.filter((row) => row.normalized === normalized);
    const known =
      namesakes.find((row) => row.type === type) ??
      namesakes.find((row) => row.type === 'topic' || type === 'topic');
    if (known && careIn(name) > careIn(known.name)) {
      await sql.query('UPDATE entities SET name = ? WHERE id = ?', [name, known.id]);
    }
    const insert = 'INSERT INTO entities (type, name, normalized) VALUES (?, ?, ?) RETURNING id';
    for (const { id } of known
      ? [known]
      : await sql.query<Entity>(insert, [type, name, normalized])) {
      ids.push(id);
      if (!known) added.push(id);
    }
  }
  await gatherUnsure(sql, added);
  return ids;
}

async function gatherUnsure(sql: Sql, ids: number[]) {
  if (ids.length === 0) return;
  await sql.query(`INSERT OR IGNORE INTO mentions ${UNSURE_MENTIONS} AND id IN ${LIST}`, [
    list(ids),
  ]);
}

/**
 * After a change to their mentions, drops the names that no note is sure of. The others are a
 * person or a place if a third of the notes say so: "in Obsidian" alone does not make a place.
 */
export async function settleNames(sql: Sql, ids: number[]) {
  if (ids.length === 0) return;
  const votes = 'FROM mentions WHERE entity = entities.id AND seen_as IS NOT NULL';
  await sql.query(`DELETE FROM entities WHERE id IN ${LIST} AND NOT EXISTS (SELECT 1 ${votes})`, [
    list(ids),
  ]);
  const winner = `(SELECT seen_as ${votes} GROUP BY seen_as
    ORDER BY count(*) * iif(seen_as = 'topic', 1, 2) DESC, seen_as LIMIT 1)`;
  const retyped = await sql.query<Entity>(
    `UPDATE OR IGNORE entities SET type = ${winner} WHERE id IN ${LIST} AND type != ${winner} RETURNING id`,
    [list(ids)],
  );
  await gatherUnsure(
    sql,
    retyped.map(({ id }) => id),
  );
}
