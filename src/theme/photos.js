/** Colours of the photo viewer, which is dark in both themes. */
export const VIEWER_COLORS = {
  background: '#000000',
  bar: '#000000B8',
  checkmarkFill: '#00000033',
};
