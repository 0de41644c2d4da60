const addresses = new WeakMap<Uint8Array, string>();
const contents = new Map<string, Uint8Array>();

/** Stands in for a `file://` address: a browser can show it, and `bytesAt` reads it. */
export function addressOf(bytes: Uint8Array): string {
  let address = addresses.get(bytes);
  if (!address) {
    address = URL.createObjectURL(new Blob([bytes.slice()]));
    addresses.set(bytes, address);
    contents.set(address, bytes);
  }
  return address;
}

export function bytesAt(address: string): Uint8Array {
  const bytes = contents.get(address);
  if (!bytes) throw new Error(`No file at ${address}`);
  return bytes;
}
