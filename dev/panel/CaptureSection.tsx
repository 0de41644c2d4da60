export function CaptureSection() {
  return null;
}
