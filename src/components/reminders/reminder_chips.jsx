export default function ReminderChips() {
  return null;
}
