import { waitFor } from '@testing-library/react-native';

import { createArticle } from '@test/factories/news';
import { createFakeFileService } from '@test/fakes/files';

import { saveArticle, syncSavedFiles } from './savedFiles';
import { getFavorite, removeFavorite, useSavedStore } from './savedStore';

test('saving downloads the cover and the images in the body', async () => {
  const files = createFakeFileService();
  const body = '<img alt="A" src="https://example.org/b?w=1&amp;h=2">';

  await saveArticle(files, createArticle({ imageUrl: '/media/a.jpg', body }));

  await waitFor(() =>
    expect(files.downloadFile.mock.calls.map(([url]) => url)).toEqual([
      'https://api.test/media/a.jpg',
      'https://example.org/b?w=1&h=2',
    ]),
  );
});

test('the purge deletes only the files of unstarred articles', async () => {
  const files = createFakeFileService();
  await saveArticle(files, createArticle({ id: 1 }));
  await saveArticle(files, createArticle({ id: 12 }));
  removeFavorite(1);

  await syncSavedFiles(files);

  expect([...files.contents.keys()]).toEqual(['saved-articles/12.json']);
});

test('a favorite that the store has lost is restored from its file', async () => {
  const files = createFakeFileService();
  await saveArticle(files, createArticle({ id: 12, title: 'List biskupa' }));
  useSavedStore.setState({ favorites: [] });

  await syncSavedFiles(files);

  expect(getFavorite(12).summary.title).toBe('List biskupa');
});
