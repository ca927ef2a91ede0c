export default function PhotoViewerScreen() {
  return null;
}
export const PHOTO_VIEWER_SCREEN_OPTIONS = {};
