import {PALETTE_KEYS, THEMES} from '../src/theme';

/** Returns `[red, green, blue]` of `#RRGGBB`, or of `#RRGGBBAA` over `backdrop`. */
function getChannels(hex, backdrop) {
  const [red, green, blue, alpha = 1] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255);
  return [red, green, blue].map((channel, index) =>
    backdrop
      ? channel * alpha + getChannels(backdrop)[index] * (1 - alpha)
      : channel,
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background, backdrop) {
  const luminances = [
    getChannels(foreground),
    getChannels(background, backdrop),
  ]
    .map(getLuminance)
    .map(luminance => luminance + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listColorPairs({colors, palette}) {
  const surfaces = [
    colors.background,
    colors.surface,
    ...PALETTE_KEYS.map(key => palette[key].tint),
  ];
  const textColors = ['text', 'secondaryText', 'accentText', 'danger', 'link'];
  return [
    ...surfaces.flatMap(surface => [
      ...textColors.map(name => [colors[name], surface]),
      [colors.text, colors.translucentFill, surface],
    ]),
    ...[
      ['text', 'fill'],
      ['secondaryText', 'fill'],
      ['text', 'raised'],
      ['text', 'highlight'],
      ['text', 'accentTint'],
      ['secondaryText', 'accentTint'],
      ['accentText', 'accentTint'],
      ['text', 'dangerTint'],
      ['danger', 'dangerTint'],
      ['onAccent', 'accent'],
      ['onDanger', 'danger'],
    ].map(names => names.map(name => colors[name])),
  ];
}

test.each(['light', 'dark'])(
  'every text and tint pair of the %s theme has a contrast of 4.5:1',
  scheme => {
    const weakPairs = listColorPairs(THEMES[scheme]).filter(
      pair => getContrast(...pair) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  },
);
