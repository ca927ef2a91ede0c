export default function ReminderSheet() {
  return null;
}
