export function StoreSection() {
  return null;
}
