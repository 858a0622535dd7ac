import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { DocumentRow } from './DocumentRow';

jest.mock('@/components/icons/Icon', () => {
  const { View } = jest.requireActual('react-native');
  return { Icon: ({ name }) => <View testID={name} /> };
});

test('a document keeps its download icon at large text', async () => {
  setWindow({ fontScale: 2 });

  await renderScreen(() => <DocumentRow title="Celebret" fileUrl="/certificates/1/file" />);

  expect(screen.getByTestId('download-simple')).toBeOnTheScreen();
});
