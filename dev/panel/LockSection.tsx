export function LockSection() {
  return null;
}
