import tokens from './tokens.json';

function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const fillsByTextColor = {
  text: ['background', 'surface', 'muted', 'raised', 'primarySoft'],
  mutedText: ['background', 'surface', 'muted', 'primarySoft'],
  primary: [
    'background',
    'surface',
    'muted',
    'primarySoft',
    'warningSoft',
    'dangerSoft',
    'infoSoft',
  ],
  danger: ['background', 'surface', 'muted', 'dangerSoft'],
  warning: ['background', 'surface', 'warningSoft'],
  info: ['background', 'surface', 'infoSoft'],
  onPrimary: ['primary'],
  onBrand: ['brand', 'brandHill', 'brandMeadow'],
  onBrandMuted: ['brand', 'brandHill', 'brandMeadow'],
};

it.each(['light', 'dark'])(
  'gives every text a contrast of at least 4.5 in the %s theme',
  (scheme) => {
    const colors = { ...tokens.colors[scheme], ...tokens.fixedColors };

    const weakPairs = Object.entries(fillsByTextColor).flatMap(([text, fills]) =>
      fills
        .filter((fill) => getContrast(colors[text], colors[fill]) < 4.5)
        .map((fill) => `${text} on ${fill}`),
    );

    expect(weakPairs).toEqual([]);
  },
);
