import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { NativeWebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const handlers = { onReady: jest.fn(), onError: jest.fn(), onMessage: jest.fn() };

async function getLibraryProps() {
  await render(
    <NativeWebView source={{ uri: 'https://example.org' }} title="Msza" {...handlers} />,
  );
  return WebView.mock.lastCall[0];
}

test('video can play inline and in full screen', async () => {
  expect(await getLibraryProps()).toMatchObject({
    allowsFullscreenVideo: true,
    allowsInlineMediaPlayback: true,
  });
});

test.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s is a failure',
  async (eventName) => {
    (await getLibraryProps())[eventName]({ nativeEvent: {} });

    expect(handlers.onError).toHaveBeenCalledTimes(1);
  },
);

test.each([
  [0.1, 0],
  [0.6, 1],
])('progress %d reports ready %d times', async (progress, callCount) => {
  (await getLibraryProps()).onLoadProgress({ nativeEvent: { progress } });

  expect(handlers.onReady).toHaveBeenCalledTimes(callCount);
});

test.each([
  ['https://example.org/player', true],
  ['fb://video/1', false],
])('navigation to %s is allowed: %s', async (url, isAllowed) => {
  expect((await getLibraryProps()).onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('forwards a message from the page', async () => {
  (await getLibraryProps()).onMessage({ nativeEvent: { data: 'player-error' } });

  expect(handlers.onMessage).toHaveBeenCalledWith('player-error');
});
