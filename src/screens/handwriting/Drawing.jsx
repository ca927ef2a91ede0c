export default function DrawingScreen() {
  return null;
}
export const DRAWING_SCREEN_OPTIONS = {};
