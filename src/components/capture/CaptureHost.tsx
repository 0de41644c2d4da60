export function CaptureHost() {
  return null;
}
