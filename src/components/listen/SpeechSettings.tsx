export function SpeechSettings() {
  return null;
}
