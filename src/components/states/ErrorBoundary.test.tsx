import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components';
import { renderScreen } from '@test/renderScreen';

test('Retry recovers from a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  await renderScreen(() => {
    if (shouldThrow) throw new Error('Rendering failed.');
    return <AppText>Recovered</AppText>;
  });
  shouldThrow = false;

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
