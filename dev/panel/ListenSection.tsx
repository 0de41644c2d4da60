export function ListenSection() {
  return null;
}
