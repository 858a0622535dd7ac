import { getPlayerSource } from './playerSource';

test.each([
  'https://www.youtube.com/watch?v=abcDEF123-_',
  'https://m.youtube.com/watch?app=m&v=abcDEF123-_&t=5',
  'https://youtu.be/abcDEF123-_?si=x',
  'https://youtube.com/live/abcDEF123-_',
])('%s is embedded with a Referer', (url) => {
  expect(getPlayerSource(url)).toEqual({
    html: expect.stringContaining('src="https://www.youtube.com/embed/abcDEF123-_?'),
    baseUrl: 'https://pl.rozeta.app',
  });
});

test('a channel embed keeps its channel', () => {
  const { html } = getPlayerSource('https://www.youtube.com/embed/live_stream?channel=UC123');

  expect(html).toMatch(/embed\/live_stream\?[^"]*&channel=UC123"/);
});

test('a Facebook video uses the video plugin', () => {
  expect(getPlayerSource('https://www.facebook.com/parafia/videos/123')).toEqual({
    uri: 'https://www.facebook.com/plugins/video.php?autoplay=true&href=https%3A%2F%2Fwww.facebook.com%2Fparafia%2Fvideos%2F123',
  });
});

test.each([
  'https://www.youtube.com/@parafia/live',
  'https://www.facebook.com/parafia/live',
  'https://example.org/watch?v=abcDEF123-_',
])('%s opens as a page', (uri) => {
  expect(getPlayerSource(uri)).toEqual({ uri });
});
