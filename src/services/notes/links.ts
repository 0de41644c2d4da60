import { uniqBy } from 'es-toolkit/array';
import type { Links, Notes, NotesFolder } from '@/types/library';
import type { Note } from '@/types/note';
import type { Indexer } from '@/types/queue';
import type { StoredFile } from '@/types/storage';
import { LIST, list } from '../index/lists';
import { findLinks, isRemote, pickTarget, unescapeTarget } from '../markdown/linkSyntax';
import { comparable, nameOf, withoutExtension } from '../markdown/paths';
import { isMediaPath } from './media';
import { selectRows, toSummary } from './noteRows';
import { propertiesOf } from './properties';
import type { Shelf } from './shelf';
import { GONE } from './writePath';

const nameKey = (target: string) => comparable(nameOf(target));

const targetsIn = (text: string) => [...new Set(findLinks(text).map(({ target }) => target))];

const targetsOf = (note: Note) =>
  targetsIn([...propertiesOf(note).map(([, text]) => text), note.body].join('\n'));

/** Targets are stored as written and resolved when asked, since a new file can change their meaning. */
export const linkIndexer: Indexer = {
  add: (sql, notes) =>
    sql.runEach(
      'INSERT INTO links (key, target, name) VALUES (?, ?, ?)',
      notes.flatMap((note) => targetsOf(note).map((target) => [note.key, target, nameKey(target)])),
    ),
  async remove(sql, keys) {
    await sql.query(`DELETE FROM links WHERE key IN ${LIST}`, [list(keys)]);
  },
};

export function createLinks({ index, device }: Shelf, notes: Notes, folder: NotesFolder): Links {
  /** Pictures are not indexed, so the listing that finds them is kept until the next scan. */
  let listing: Promise<StoredFile[]> | null = null;
  folder.state.subscribe(() => (listing = null));

  async function resolveAll(targets: string[], fromPath: string) {
    const named = await selectRows(index, `WHERE name IN ${LIST} ORDER BY fault IS NOT NULL`, [
      list(targets.map(nameKey)),
    ]);
    const rows = targets.flatMap((target) => {
      const namesakes = named.filter(({ path }) => nameKey(path) === nameKey(target));
      return pickTarget(target, fromPath, namesakes) ?? [];
    });
    return uniqBy(rows, ({ id }) => id).map(toSummary);
  }

  const resolve: Links['resolve'] = async (target, fromPath) =>
    (await resolveAll([target.replace(/[#|].*/, '').trim() || fromPath], fromPath))[0] ?? null;

  const markupFor: Links['markupFor'] = async (to, from) => {
    const linked = await resolveAll(targetsIn(from.body), from.path);
    if (to.path === from.path || linked.some(({ id }) => id === to.id)) return null;
    // Wiki links cannot hold these characters, which another tool's file name may.
    if (/[[\]|#^]/.test(to.path)) {
      const address = to.path.replace(/[[\]|#^%<>]/g, encodeURIComponent);
      return `[${to.title.replace(/[[\]]/g, '')}](<${address}>)`;
    }
    const isUnambiguous = (await resolve(nameOf(to.path), from.path))?.id === to.id;
    const target = isUnambiguous ? nameOf(to.path) : withoutExtension(to.path);
    const label = to.title.replace(/[[\]|]/g, '').trim();
    return label === target || !label ? `[[${target}]]` : `[[${target}|${label}]]`;
  };

  return {
    resolve,
    markupFor,

    async resolveImage(written, fromPath) {
      const target = unescapeTarget(written);
      if (isRemote(target)) return null;
      if (isMediaPath(target) && (await device.files.stat(target))) {
        return device.files.uriOf(target);
      }
      const file = pickTarget(target, fromPath, await (listing ??= folder.vault().list()));
      return file && folder.vault().uriOf(file.path);
    },

    async add(fromId, to) {
      const from = await notes.get(fromId);
      if (!from) return GONE;
      const markup = await markupFor(to, from);
      return notes.update(fromId, ({ body }) =>
        markup && !body.includes(markup)
          ? { body: `${body}${body.endsWith('\n') ? '' : '\n'}\n${markup}\n` }
          : null,
      );
    },

    async outgoing(id) {
      const note = await notes.get(id);
      const linked = note ? await resolveAll(targetsOf(note), note.path) : [];
      return linked.filter((other) => other.id !== id);
    },

    async incoming(id) {
      const sameName = 'name = (SELECT name FROM notes WHERE id = ?)';
      const namesakes = await selectRows(index, `WHERE ${sameName}`, [id]);
      const mentions = await index.query<{ key: number; path: string; target: string }>(
        `SELECT key, path, target FROM links JOIN notes USING (key)
         WHERE links.${sameName} AND id != ? ORDER BY updated_at DESC`,
        [id, id],
      );
      const keys = mentions
        .filter(({ target, path }) => pickTarget(target, path, namesakes)?.id === id)
        .map(({ key }) => key);
      return notes.summaries([...new Set(keys)]);
    },
  };
}
