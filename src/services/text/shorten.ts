import { clip } from './plainText';

/** As `clip`, with an ellipsis when something was cut. */
export function shorten(text: string, characters: number): string {
  const opening = clip(text, characters);
  return opening === text ? text : `${opening}…`;
}
