import { render, screen } from '@testing-library/react-native';

import { updateSettings } from '@/services/settings/settingsStore';
import { setWindow } from '@test/window';

import { AppText } from './AppText';

function getRenderedFontSize(text) {
  return screen.getByText(text).props.style[1].fontSize;
}

test("body text follows the phone's scale times the app's", async () => {
  setWindow({ fontScale: 2 });
  updateSettings({ textScale: 1.5 });

  await render(<AppText>Psalm</AppText>);

  expect(getRenderedFontSize('Psalm')).toBe(51);
});

test.each([
  [1.2, 38.4],
  [2, 40],
  [3, 51],
])('at font scale %d a display heading has %d points', async (fontScale, expected) => {
  setWindow({ fontScale });

  await render(<AppText variant="display">Psalm</AppText>);

  expect(getRenderedFontSize('Psalm')).toBeCloseTo(expected);
});

test('maxScale caps both scales together', async () => {
  setWindow({ fontScale: 2 });
  updateSettings({ textScale: 1.2 });

  await render(<AppText maxScale={1.5}>Psalm</AppText>);

  expect(getRenderedFontSize('Psalm')).toBeCloseTo(25.5);
});

test('large text hyphenates a long word', async () => {
  setWindow({ fontScale: 2 });

  await render(<AppText>Przenajświętszej</AppText>);

  expect(screen.getByText('Przenajświęt\u00adszej')).toBeOnTheScreen();
});

test('a screen reader gets a hyphenated word whole', async () => {
  setWindow({ fontScale: 2 });

  await render(<AppText>Przenajświętszej</AppText>);

  expect(screen.getByLabelText('Przenajświętszej')).toBeOnTheScreen();
});

test('a word that fits a line is not hyphenated', async () => {
  await render(<AppText>Przenajświętszej</AppText>);

  expect(screen.getByText('Przenajświętszej')).toBeOnTheScreen();
});

test('maxScale also caps the line height', async () => {
  setWindow({ fontScale: 2 });

  await render(
    <AppText variant="button" maxScale={1.5}>
      Psalm
    </AppText>,
  );

  expect(screen.getByText('Psalm')).toHaveStyle({ lineHeight: 33 });
  expect(screen.getByText('Psalm')).toHaveProp('allowFontScaling', false);
});
