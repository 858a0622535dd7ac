import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { PARISH_EDITOR_TILE } from '../tiles';
import { PanelTile } from './PanelTile';

jest.mock('@/components/icons/Icon', () => {
  const { View } = jest.requireActual('react-native');
  return { Icon: ({ name }) => <View testID={name} /> };
});

test('a full-width tile has a chevron at large text', async () => {
  setWindow({ fontScale: 2 });

  await renderScreen(() => <PanelTile tile={PARISH_EDITOR_TILE} isFullWidth onPress={jest.fn()} />);

  expect(screen.getByTestId('caret-right')).toBeOnTheScreen();
});
