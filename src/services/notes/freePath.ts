import { comparable, nameOf, numberedPath } from '../markdown/paths';
import { readFile, type Reading } from './ingest';
import type { Shelf } from './shelf';

/**
 * `path`, numbered until no note anywhere in the vault has its name, so a bare wiki link to it is
 * never ambiguous. If it meets an unindexed file with the id `ownId`, it gives that as `found`.
 */
export async function findFreePath(
  shelf: Shelf,
  path: string,
  ownId?: string,
): Promise<{ path: string; found?: Reading }> {
  const name = comparable(nameOf(path));
  const rows = await shelf.index.query<{ name: string }>(
    "SELECT name FROM notes WHERE (name = ? OR name BETWEEN ? AND ?) AND fault IS NOT 'missing'",
    // A colon sorts just after the digits.
    [name, `${name} 0`, `${name} :`],
  );
  const taken = new Set(rows.map((row) => row.name));
  for (let number = 1; ; number++) {
    if (taken.has(number === 1 ? name : `${name} ${number}`)) continue;
    const candidate = numberedPath(path, number);
    const file = await shelf.vault().stat(candidate);
    if (!file) return { path: candidate };
    const found = ownId ? await readFile(shelf.vault(), file) : null;
    if (found && found.content.id === ownId) return { path: candidate, found };
  }
}
