export function CalendarHost() {
  return null;
}
