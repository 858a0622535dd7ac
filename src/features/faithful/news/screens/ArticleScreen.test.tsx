import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { apiMock } from '@test/apiMock';
import { createArticle } from '@test/factories/news';
import { createFakeServices } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';

import { readSavedArticle, saveArticle } from '../saved/savedFiles';
import { ArticleScreen } from './ArticleScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function openArticle(fields = {}) {
  apiMock.onGet('/articles/7').reply(200, createArticle(fields));
  const view = await renderScreen(ArticleScreen, { params: { articleId: 7 } });
  await screen.findByText('List biskupa');
  return view;
}

async function openSavedArticle() {
  const services = createFakeServices();
  await saveArticle(services.files, createArticle());
  return renderScreen(ArticleScreen, { params: { articleId: 7 }, services });
}

test('renders the text of every supported block', async () => {
  await openArticle({
    body: `<h2>Blok 1</h2><blockquote>Blok 2</blockquote><ul><li>Blok 3</li></ul>
      <figure><img src="/media/a.jpg"><figcaption>Blok 4</figcaption></figure>
      <table><caption>Blok 5</caption><tbody><tr><th>Blok 6</th><td>Blok 7</td></tr></tbody></table>`,
  });

  expect(screen.getAllByText(/^Blok \d$/)).toHaveLength(7);
});

test('numbers an ordered list from its start attribute', async () => {
  await openArticle({ body: '<ol start="3">\n<li>Raz</li>\n<li>Dwa</li>\n</ol>' });

  expect(screen.getAllByText(/^\d\.$/).map((marker) => marker.props.children)).toEqual([
    '3.',
    '4.',
  ]);
});

test.each([
  ['https://example.org/a', [['https://example.org/a']]],
  ['tel:+48840000000', [['tel:+48840000000']]],
  ['/media/list.pdf', [['https://api.test/media/list.pdf']]],
  ['sms:123', []],
])('a link to %s opens only with an allowed scheme', async (href, expectedCalls) => {
  await openArticle({ body: `<p>Zobacz <a href="${href}">odnośnik</a></p>` });

  await fireEvent.press(screen.getByText('odnośnik'));

  expect(openURL.mock.calls).toEqual(expectedCalls);
});

test('Share sends the title, the lead and a link', async () => {
  const { services } = await openArticle();

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'List biskupa\n\nZaproszenie do lektury.\n\nRead it in the Rozeta app: rozeta://articles/7',
  );
});

test('a failed save shows an error and leaves the star off', async () => {
  const { services } = await openArticle();
  services.files.writeText.mockRejectedValue(new Error('Disk full'));

  await fireEvent.press(screen.getByRole('button', { name: 'Save article' }));

  expect(await screen.findByText('Could not save. Check your free space.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save article' })).toBeOnTheScreen();
});

test('a saved article opens offline', async () => {
  apiMock.onAny().networkError();
  await openSavedArticle();

  expect(await screen.findByText('Drodzy Bracia!')).toBeOnTheScreen();
});

test('a saved article outlives its withdrawal', async () => {
  apiMock.onAny().reply(404);
  await openSavedArticle();

  expect(await screen.findByText('This article was withdrawn')).toBeOnTheScreen();
  expect(screen.getByText('Drodzy Bracia!')).toBeOnTheScreen();
});

test('a correction reaches the saved copy', async () => {
  apiMock.onGet('/articles/7').reply(200, createArticle({ body: '<p>Poprawka</p>' }));
  const { services } = await openSavedArticle();

  await waitFor(async () =>
    expect((await readSavedArticle(services.files, 7)).body).toBe('<p>Poprawka</p>'),
  );
});

test('a response of the wrong shape leaves the saved copy whole', async () => {
  apiMock.onGet('/articles/7').reply(200, { id: 7 });
  const { services } = await openSavedArticle();

  await screen.findByText(/^Last updated:/);

  expect((await readSavedArticle(services.files, 7)).body).toBe('<p>Drodzy Bracia!</p>');
});

test("a later server's category leaves its label out", async () => {
  await openArticle({ category: 'interview' });

  expect(screen.queryByText(/interview/)).toBeNull();
});
