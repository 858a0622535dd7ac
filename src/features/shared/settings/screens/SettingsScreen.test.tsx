import { fireEvent, screen } from '@testing-library/react-native';

import { writeDay } from '@/features/faithful/day-bundles/dayFiles';
import { saveArticle } from '@/features/faithful/news/saved/savedFiles';
import { createBundle } from '@test/factories/liturgy';
import { createArticle } from '@test/factories/news';
import { createFakeServices } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';

import { SettingsScreen } from './SettingsScreen';

test('the Dark theme applies at once', async () => {
  await renderScreen(SettingsScreen);

  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#F6F3EB' });
});

test('the language setting overrides the phone', async () => {
  await renderScreen(SettingsScreen);

  await fireEvent.press(screen.getByRole('radio', { name: 'Polski' }));

  expect(await screen.findByText('Ustawienia')).toBeOnTheScreen();
});

test('the text size scales the whole app', async () => {
  await renderScreen(SettingsScreen);

  await fireEvent.press(screen.getByRole('button', { name: 'Whole app: more' }));

  expect(screen.getByText('Dark')).toHaveStyle({ fontSize: 17.6 });
});

test('Clear downloads deletes the readings and keeps saved articles', async () => {
  const services = createFakeServices();
  await writeDay(services.files, { bundle: createBundle(), checkedAt: 0 });
  await saveArticle(services.files, createArticle());
  await renderScreen(SettingsScreen, { services });

  await fireEvent.press(await screen.findByRole('button', { name: 'Clear downloads' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));
  await screen.findByText('Downloads cleared');

  expect([...services.files.contents.keys()]).toEqual(['saved-articles/7.json']);
});

test('without downloads the storage card opens Readings', async () => {
  const { onNavigate } = await renderScreen(SettingsScreen);

  await fireEvent.press(await screen.findByRole('button', { name: 'Open Readings' }));

  expect(onNavigate).toHaveBeenCalledWith('Readings', undefined);
});

test('Clergy sign-in opens the clergy flow', async () => {
  const { onNavigate } = await renderScreen(SettingsScreen);

  await fireEvent.press(screen.getByRole('button', { name: 'Clergy sign-in' }));

  expect(onNavigate).toHaveBeenCalledWith('Clergy', undefined);
});
