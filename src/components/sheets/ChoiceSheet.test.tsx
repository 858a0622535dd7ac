import { fireEvent, screen } from '@testing-library/react-native';

import { ChoiceSheet } from '@/components';
import { renderScreen } from '@test/renderScreen';

function renderSheet(props) {
  const options = [
    { value: 1, label: 'Slow' },
    { value: 2, label: 'Fast' },
  ];
  return renderScreen(() => (
    <ChoiceSheet label="Speed" options={options} value={1} onClose={jest.fn()} {...props} />
  ));
}

test('a closed sheet shows no options', async () => {
  await renderSheet({ isOpen: false });

  expect(screen.queryByText('Fast')).toBeNull();
});

test('an open sheet reports the chosen option', async () => {
  const onChange = jest.fn();
  await renderSheet({ isOpen: true, onChange });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Fast' }));

  expect(onChange).toHaveBeenCalledWith(2);
});
