import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { useSettingsStore } from '@/services/settings/settingsStore';
import { renderScreen } from '@test/renderScreen';

import { ArticleBody } from './ArticleBody';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

function renderBody(html) {
  return renderScreen(() => <ArticleBody articleId={7} html={html} width={350} />);
}

test.each([
  ['<p>Tekst</p>', { fontFamily: 'Inter_400Regular', fontSize: 17 }],
  ['<h2>Tekst</h2>', { fontFamily: 'Literata_600SemiBold', fontSize: 21 }],
  ['<h4>Tekst</h4>', { fontFamily: 'Literata_600SemiBold', fontSize: 18 }],
  ['<blockquote><p>Tekst</p></blockquote>', { fontFamily: 'Literata_400Regular_Italic' }],
  ['<p>Raz <strong>Tekst</strong></p>', { fontFamily: 'Inter_600SemiBold', fontSize: 17 }],
  ['<h2>Raz <em>Tekst</em></h2>', { fontFamily: 'Literata_400Regular_Italic', fontSize: 21 }],
  ['<p>Raz <del>Tekst</del></p>', { textDecorationLine: 'line-through' }],
  ['<p>Raz <u>Tekst</u></p>', { textDecorationLine: 'underline' }],
  ['<p>Raz <sup>Tekst</sup></p>', { fontSize: 14 }],
])('styles %s', async (html, expectedStyle) => {
  await renderBody(html);

  expect(screen.getByText('Tekst')).toHaveStyle(expectedStyle);
});

test("formatted text follows the app's text size", async () => {
  useSettingsStore.setState({ textScale: 2 });

  await renderBody('<p>Raz <b>Tekst</b></p>');

  expect(screen.getByText('Tekst')).toHaveStyle({ fontSize: 34 });
});

test('a heading has the heading role', async () => {
  await renderBody('<h3>Program</h3>');

  expect(screen.getByRole('heading', { name: 'Program' })).toBeOnTheScreen();
});

test('an anchor whose address the server removed is no link', async () => {
  await renderBody('<p><a>Raz</a> <a href="https://example.org">Dwa</a></p>');

  expect(screen.getByRole('link')).toHaveTextContent('Dwa');
});

test('an image inside a link opens it', async () => {
  await renderBody('<a href="/media/plakat.pdf"><img src="/media/a.jpg" alt="Plakat"></a>');

  await fireEvent.press(screen.getByRole('link'));

  expect(openURL).toHaveBeenCalledWith('https://api.test/media/plakat.pdf');
});

test('a sublist between two items takes no number', async () => {
  await renderBody('<ol><li>Raz</li><ul><li>Uwaga</li></ul><li>Dwa</li></ol>');

  const markers = screen.getAllByText(/^(\d\.|•)$/).map(({ props }) => props.children);

  expect(markers).toEqual(['1.', '•', '2.']);
});

test.each([
  [1, 0],
  [2, 1],
])('a table at text scale %d has %d scroll hints', async (textScale, expectedCount) => {
  useSettingsStore.setState({ textScale });

  await renderBody('<table><tr><th>Dzień</th><th>Nocleg</th><th>Dystans</th></tr></table>');

  expect(screen.queryAllByText('Scroll the table sideways')).toHaveLength(expectedCount);
});
