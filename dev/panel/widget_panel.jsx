export default function WidgetPanel() {
  return null;
}
