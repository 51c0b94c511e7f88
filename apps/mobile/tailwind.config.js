const { colors, fixedColors, radii, sizes } = require('./src/shared/theme/tokens.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const mapTokens = (tokens, toValue) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [toKebabCase(name), toValue(value, name)]),
  );
const toPixels = (value) => `${value}px`;
const spacingSteps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 32, 40,
];

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // With the default 'media', NativeWind throws on every page load of the web dev server.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // These scales replace Tailwind's own, so a class outside the tokens has no effect.
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(colors.light, (_, name) => `var(--color-${name})`),
      ...mapTokens(fixedColors, (value) => value),
    },
    borderRadius: mapTokens(radii, toPixels),
    spacing: {
      px: '1px',
      ...Object.fromEntries(spacingSteps.map((step) => [step, toPixels(step * 4)])),
      ...mapTokens(sizes, toPixels),
    },
  },
};
