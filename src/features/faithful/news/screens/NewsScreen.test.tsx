import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { createArticle, createPage } from '@test/factories/news';
import { renderScreen } from '@test/renderScreen';

import { NewsScreen } from './NewsScreen';

/** Serves three pages of one article each, and returns the response statuses. */
function mockThreePages() {
  const statuses = [];
  apiMock.onGet('/articles').reply(({ params, headers }) => {
    const id = Number(params.cursor ?? 1);
    const etag = `"page-${id}"`;
    const page = createPage(
      [createArticle({ id, title: `Artykuł ${id}` })],
      id < 3 ? String(id + 1) : null,
    );
    const response = headers['If-None-Match'] === etag ? [304] : [200, page, { etag }];
    statuses.push(response[0]);
    return response;
  });
  return statuses;
}

async function loadOlderPage(expectedTitle) {
  await fireEvent.press(await screen.findByRole('button', { name: 'Show older articles' }));
  await screen.findByText(expectedTitle);
}

test('marks an important article', async () => {
  apiMock
    .onGet('/articles')
    .reply(200, createPage([createArticle(), createArticle({ id: 8, important: true })]));
  await renderScreen(NewsScreen);

  expect(await screen.findAllByText('Important')).toHaveLength(1);
});

test('shows the publication time in Warsaw time', async () => {
  setNow('2027-02-03T15:20:00Z');
  apiMock.onGet('/articles').reply(200, createPage([createArticle()]));
  await renderScreen(NewsScreen);

  expect(await screen.findByText('Announcements · today, 9:00')).toBeOnTheScreen();
});

test('a category chip loads that category', async () => {
  apiMock
    .onGet('/articles')
    .reply(({ params }) => [
      200,
      createPage(params.category === 'report' ? [createArticle()] : []),
    ]);
  await renderScreen(NewsScreen);
  await screen.findByText('No articles yet');

  await fireEvent.press(screen.getByRole('radio', { name: 'Reports' }));

  expect(await screen.findByText('List biskupa')).toBeOnTheScreen();
});

test('a failed next page keeps the loaded articles', async () => {
  mockThreePages();
  await renderScreen(NewsScreen);
  await loadOlderPage('Artykuł 2');
  apiMock.onGet('/articles').networkError();

  await loadOlderPage('No connection');

  expect(screen.getAllByText(/^Artykuł/)).toHaveLength(2);
});

test('a relaunch revalidates the first two pages and gets only 304s', async () => {
  const statuses = mockThreePages();
  const { services, unmount } = await renderScreen(NewsScreen);
  await loadOlderPage('Artykuł 2');
  await loadOlderPage('Artykuł 3');
  await unmount();

  await renderScreen(NewsScreen, { services });

  await waitFor(() => expect(statuses).toEqual([200, 200, 200, 304, 304]));
  expect(screen.getAllByText(/^Artykuł/)).toHaveLength(2);
});
