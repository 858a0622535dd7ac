import { fireEvent, screen } from '@testing-library/react-native';

import { createArticle } from '@test/factories/news';
import { renderScreen } from '@test/renderScreen';

import { putFavorite } from '../saved/savedStore';
import { SavedArticlesScreen } from './SavedArticlesScreen';

beforeEach(async () => {
  putFavorite({ articleId: 7, savedAt: 1, summary: createArticle() });
  await renderScreen(SavedArticlesScreen);
  await fireEvent.press(screen.getByRole('button', { name: 'Remove from Saved' }));
});

test('unstarring removes the article', () => {
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('Undo restores the article', async () => {
  await fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(screen.getByText('List biskupa')).toBeOnTheScreen();
});
