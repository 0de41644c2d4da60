import { upperFirst } from 'es-toolkit/string';
import type { Entity } from '@/types/note';
import type { Sql } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { otherNumbersOf, type NormalizedName } from './normalize';

type Row = Pick<Entity, 'id' | 'type' | 'name'> & { normalized: string };

/**
 * The mentions that unsure names make, placed after a note's own. A topic needs a capital, or it
 * would gather every use of a word.
 */
export const UNSURE_MENTIONS = `SELECT key, id, 1000, NULL
  FROM unsure_names JOIN entities USING (normalized) WHERE (type != 'topic' OR is_capitalised)`;

/** São Paulo is shown rather than Sao Paulo, and that rather than SAO PAULO. */
const careIn = (name: string) =>
  4 * Number(name !== name.toLowerCase() && name !== name.toUpperCase()) +
  2 * Number(/\p{Ll}.*\p{Lu}/u.test(name)) +
  Number(/[^\0-\x7f]/.test(name));

/** A topic gets a capital, to sit well beside names, unless it has its own: iPhone. */
const shownName = ({ type, name }: NormalizedName) =>
  type === 'topic' && name === name.toLowerCase() ? upperFirst(name) : name;

const twinsOf = ({ type, normalized }: NormalizedName) =>
  type === 'topic' ? otherNumbersOf(normalized) : [];

/** The id of each name, adding those that are new. Only a person and a place can be namesakes. */
export async function enterNames(sql: Sql, names: NormalizedName[]): Promise<number[]> {
  const rows = await sql.query<Row>(
    `SELECT id, type, name, normalized FROM entities WHERE normalized IN ${LIST}`,
    [list(names.flatMap((found) => [found.normalized, ...twinsOf(found)]))],
  );
  const ids: number[] = [];
  const added: number[] = [];
  for (const found of names) {
    const { type, normalized } = found;
    const [name, twins] = [shownName(found), twinsOf(found)];
    const namesakes = rows.filter((row) => row.normalized === normalized);
    const known =
      namesakes.find((row) => row.type === type) ??
      namesakes.find((row) => row.type === 'topic' || type === 'topic') ??
      rows.find((row) => row.type === 'topic' && twins.includes(row.normalized));
    if (known && careIn(name) > careIn(known.name)) {
      await sql.query('UPDATE entities SET name = ? WHERE id = ?', [name, known.id]);
    }
    const insert = 'INSERT INTO entities (type, name, normalized) VALUES (?, ?, ?) RETURNING *';
    const made = known ? [] : await sql.query<Row>(insert, [type, name, normalized]);
    rows.push(...made);
    added.push(...made.map(({ id }) => id));
    ids.push(...(known ? [known] : made).map(({ id }) => id));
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
