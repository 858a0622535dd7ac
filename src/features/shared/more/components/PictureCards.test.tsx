import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { PictureCards } from './PictureCards';

test.each([
  [844, 2],
  [400, 0],
])('More at height %d has %d drawings', async (height, expectedCount) => {
  setWindow({ height });

  await renderScreen(PictureCards);

  expect(screen.queryAllByTestId('artwork')).toHaveLength(expectedCount);
});

test.each([
  [/^Parishes/, 'ParishCatalogue'],
  [/stream/i, 'Streams'],
])('on a short screen the row %s opens %s', async (name, expectedRoute) => {
  setWindow({ height: 400 });
  const { onNavigate } = await renderScreen(PictureCards);

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});
