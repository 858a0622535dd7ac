import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { DEFAULT_FILTER } from '../massFilter';
import { FilterSheet } from './FilterSheet';

async function renderSheet() {
  const onClose = jest.fn();
  await renderScreen(() => (
    <FilterSheet
      isOpen
      filter={DEFAULT_FILTER}
      massCount={3}
      onChange={jest.fn()}
      onClose={onClose}
    />
  ));
  return { onClose, showButton: await screen.findByRole('button', { name: 'Show 3 Masses' }) };
}

test('the Show button is outside the scrolling content', async () => {
  const { showButton } = await renderSheet();

  expect(screen.getByLabelText('When would you like to go?')).not.toContainElement(showButton);
});

test('the Show button closes the sheet', async () => {
  const { showButton, onClose } = await renderSheet();

  await fireEvent.press(showButton);

  expect(onClose).toHaveBeenCalled();
});

test.each([
  [375, 48],
  [360, '22.5%'],
])('at width %d, a weekday has the minimum width %s', async (width, minWidth) => {
  setWindow({ width });
  await renderSheet();

  expect(screen.getByRole('checkbox', { name: 'Monday' })).toHaveStyle({ minWidth });
});
