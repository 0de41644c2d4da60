export function VoiceSection() {
  return null;
}
