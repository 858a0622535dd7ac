import { findBlocks, parseHtml } from './parseHtml';

function listParagraphs(html) {
  return findBlocks(parseHtml(html), '#text').map(({ runs }) =>
    runs.map((run) => run.text).join(''),
  );
}

test.each([
  ['an empty body', '', []],
  ['text without a tag', 'Msza', ['Msza']],
  ['repeated whitespace', '<p>\n  Msza \t święta\n</p>', ['Msza święta']],
  ['whitespace between blocks', '<p>Raz</p>\n<p>Dwa</p>', ['Raz', 'Dwa']],
  ['a space between inline tags', '<b>8:00</b> <b>9:30</b>', ['8:00 9:30']],
  ['a space on both sides of a tag', '<p>Raz <b> dwa </b> trzy</p>', ['Raz dwa trzy']],
  ['a tag inside a word', '<p><b>R</b>oraty</p>', ['Roraty']],
  ['line breaks', '<div>8:00<br> 9:30<br><br>18:00</div>', ['8:00\n9:30\n\n18:00']],
  ['a final line break', '<div>8:00<br></div>', ['8:00']],
  ['no-break spaces', '<p>&nbsp;&nbsp;Raz</p>', ['\u00a0\u00a0Raz']],
  ['escaped characters', '<p>† Jan &amp; Maria &lt;18:00&gt;</p>', ['† Jan & Maria <18:00>']],
  ['an escaped entity', '<p>&amp;lt;</p>', ['&lt;']],
  ['unpaired quotes', `<p>d'Arc <b>"Żółć</b></p><p>Dwa</p>`, [`d'Arc "Żółć`, 'Dwa']],
  ['text around a block', '<li>Raz<ul><li>Dwa</li></ul>Trzy</li>', ['Raz', 'Dwa', 'Trzy']],
  ['text around an image', '<p><b>Raz<img src="/a.jpg">Dwa</b></p>', ['Raz', 'Dwa']],
  ['an unknown tag', '<p>Raz <mark>dwa</mark> trzy</p>', ['Raz dwa trzy']],
])('reads %s', (_name, html, expected) => {
  expect(listParagraphs(html)).toEqual(expected);
});

test('a run has the format and link of every enclosing tag', () => {
  const [{ runs }] = parseHtml('<a href="https://example.org/?a=1&amp;b=2"><em>Raz</em></a> dwa');

  expect(runs).toEqual([
    { text: 'Raz', inlineTagNames: ['a', 'em'], href: 'https://example.org/?a=1&b=2' },
    { text: ' dwa', inlineTagNames: [] },
  ]);
});

test('an attribute keeps its brackets and quotes', () => {
  const [image] = parseHtml(`<img alt="<b> d'Arc = &quot;1&quot;" src="/media/a.jpg">`);

  expect(image.attributes).toEqual({ alt: `<b> d'Arc = "1"`, src: '/media/a.jpg' });
});

test('the rows of a table exclude those of a nested table', () => {
  const blocks = parseHtml('<table><tr><td><table><tr></tr><tr></tr></table></td></tr></table>');

  expect(findBlocks(blocks, 'tr')).toHaveLength(1);
});
