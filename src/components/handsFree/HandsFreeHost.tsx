export function HandsFreeHost() {
  return null;
}
