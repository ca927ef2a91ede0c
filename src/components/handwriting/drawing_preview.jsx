export default function DrawingPreview() {
  return null;
}
