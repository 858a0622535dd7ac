import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { DioceseDetails } from './DioceseDetails';

const DIOCESE = {
  name: 'Kuria',
  address: null,
  officeHours: null,
  phone: null,
  email: null,
  website: null,
};

test.each([
  [844, 1],
  [400, 0],
])('the banner at height %d has %d drawings', async (height, expectedCount) => {
  setWindow({ height });

  await renderScreen(() => <DioceseDetails diocese={DIOCESE} />);

  expect(screen.queryAllByTestId('artwork')).toHaveLength(expectedCount);
});
