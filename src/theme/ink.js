import tokens from './tokens.json';

/** Strokes store this value for the default ink, so it must never change. */
export const DEFAULT_INK = '#1B212B';

export const INKS = [
  {name: 'Default ink', color: DEFAULT_INK},
  {name: 'Red', color: tokens.palette.red.solid},
  {name: 'Orange', color: tokens.palette.orange.solid},
  {name: 'Green', color: tokens.palette.green.solid},
  {name: 'Blue', color: tokens.palette.blue.solid},
  {name: 'Purple', color: tokens.palette.purple.solid},
  {name: 'Pink', color: tokens.palette.pink.solid},
];

/** Returns how the stored `color` appears in `theme`: the default ink follows the text. */
export function getInkColor(color, theme) {
  return color === DEFAULT_INK ? theme.colors.text : color;
}
