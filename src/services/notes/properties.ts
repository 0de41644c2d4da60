import type { Note } from '@/types/note';

/** Of our own front matter, only these say something about the subject. */
const TELLING_KEYS = ['sourceApp', 'sourceUrl', 'tags', 'aliases'];

/** The front matter that is worth searching, as `[key, text]`. */
export function propertiesOf({ fields, ours }: Note): [string, string][] {
  return (ours ? TELLING_KEYS : Object.keys(fields)).flatMap((key): [string, string][] => {
    const values = [fields[key]]
      .flat(3)
      .filter((value) => (typeof value === 'string' && value) || typeof value === 'number');
    return values.length > 0 ? [[key, values.join(', ')]] : [];
  });
}
