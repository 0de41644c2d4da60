import type { SqlValue } from '@/types/storage';

/** Quoted text and comments come first, so that a `?` inside one is passed over. */
const TOKENS = /'[^']*'|"[^"]*"|--.*|\/\*[^]*?\*\/|\?(\d*)/g;

/**
 * On iOS, expo-sqlite binds every number as a float. FTS5 then ignores `rowid = ?` and reads the
 * whole table, and `? / 2` keeps its fraction. This casts the parameters that are whole numbers.
 */
export function castWholeNumbers(sql: string, paramSets: readonly (readonly SqlValue[])[]) {
  const isWhole = (place: number) =>
    paramSets.every((params) => params[place] === null || Number.isSafeInteger(params[place]));
  let highest = 0;
  return sql.replace(TOKENS, (token, digits?: string) => {
    if (digits === undefined) return token;
    const number = digits ? Number(digits) : highest + 1;
    highest = Math.max(highest, number);
    return isWhole(number - 1) ? `CAST(${token} AS INTEGER)` : token;
  });
}
