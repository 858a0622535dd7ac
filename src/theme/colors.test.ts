import { colors } from './colors';

const CONTRAST_PAIRS = {
  textPrimary: [
    'background',
    'surface',
    'surfaceMuted',
    'accentContainer',
    'successContainer',
    'warningContainer',
    'dangerContainer',
    'infoContainer',
  ],
  textSecondary: [
    'background',
    'surface',
    'surfaceMuted',
    'accentContainer',
    'successContainer',
    'warningContainer',
    'dangerContainer',
    'infoContainer',
  ],
  textAccent: ['background', 'surface', 'surfaceMuted', 'accentContainer'],
  textRubric: ['background', 'surface', 'surfaceMuted', 'accentContainer'],
  success: ['background', 'surface', 'surfaceMuted', 'successContainer'],
  warning: ['background', 'surface', 'surfaceMuted', 'warningContainer'],
  danger: ['background', 'surface', 'surfaceMuted', 'dangerContainer'],
  info: ['background', 'surface', 'surfaceMuted', 'infoContainer'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onAccentContainer: ['accentContainer'],
  onLive: ['live'],
  onBrand: ['brandSurface', 'brandSurfaceRaised'],
  onBrandSecondary: ['brandSurface', 'brandSurfaceRaised'],
  onBrandAccent: ['brandSurface', 'brandSurfaceRaised'],
};

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.03928 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const values = [first, second].map((hex) => getLuminance(hex) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

test.each(['light', 'dark'])('%s text colours have a contrast of at least 4.5', (scheme) => {
  const failingPairs = Object.entries(CONTRAST_PAIRS).flatMap(([foreground, backgrounds]) =>
    backgrounds
      .filter(
        (background) => getContrast(colors[scheme][foreground], colors[scheme][background]) < 4.5,
      )
      .map((background) => [foreground, background]),
  );

  expect(failingPairs).toEqual([]);
});
