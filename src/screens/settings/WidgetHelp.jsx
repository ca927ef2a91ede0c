export default function WidgetHelpScreen() {
  return null;
}
