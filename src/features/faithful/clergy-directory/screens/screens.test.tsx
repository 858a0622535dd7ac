import { fireEvent, screen } from '@testing-library/react-native';

import { createClergy } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { ClergyDirectoryScreen } from './ClergyDirectoryScreen';
import { ClergyProfileScreen } from './ClergyProfileScreen';

const BISHOP = createClergy({
  id: 2,
  name: 'bp Piotr Wrona',
  role: 'bishop',
  parishId: null,
  bio: 'Był rektorem seminarium.',
});

beforeEach(() => mockParishApi({ clergy: [BISHOP, createClergy()] }));

test('a search hides the other clergy', async () => {
  await renderScreen(ClergyDirectoryScreen);
  await screen.findByText('Bishops');

  await fireEvent.changeText(screen.getByPlaceholderText('Name or parish'), 'zawil');

  expect(screen.getByText(/^(bp|ks\.) /)).toHaveTextContent('ks. Marek Zawilski');
});

test('a row opens the profile', async () => {
  const { onNavigate } = await renderScreen(ClergyDirectoryScreen);

  await fireEvent.press(await screen.findByText('bp Piotr Wrona'));

  expect(onNavigate).toHaveBeenCalledWith('ClergyProfile', { clergyId: 2 });
});

test('a bishop has a biography', async () => {
  await renderScreen(ClergyProfileScreen, { params: { clergyId: 2 } });

  expect(await screen.findByText('Był rektorem seminarium.')).toBeOnTheScreen();
});

test('a priest links to his parish', async () => {
  const { onNavigate } = await renderScreen(ClergyProfileScreen, { params: { clergyId: 1 } });

  await fireEvent.press(await screen.findByText('Parafia św. Jadwigi'));

  expect(onNavigate).toHaveBeenCalledWith('ParishDetail', { parishId: 1 });
});
