/** A shorter word is one slip away from too many others. */
const MENDABLE = /^[a-z]{6,16}$/;
const VOWELS = [...'aeiou'];

/** What a mistyped word may have been: a letter too many, two swapped, or a double or a vowel missed. */
export function respellings(word: string): string[] {
  if (!MENDABLE.test(word)) return [];
  const spellings = new Set<string>();
  // People get the first and the last letter right.
  for (let at = 1; at < word.length - 1; at++) {
    const [before, letter, after] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    spellings.add(before + after);
    spellings.add(before + after.charAt(0) + letter + after.slice(1));
    for (const missed of [letter, ...VOWELS]) spellings.add(before + letter + missed + after);
  }
  return [...spellings];
}
