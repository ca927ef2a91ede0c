export default function PhotoToolbarButton() {
  return null;
}
