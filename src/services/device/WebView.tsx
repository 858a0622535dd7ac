import { WebView } from 'react-native-webview';

export type WebSource = { uri: string } | { html: string; baseUrl: string };

export interface WebViewProps {
  source: WebSource;
  title: string;
  /** The page has content to show. It can be called more than once. */
  onReady: () => void;
  onError: () => void;
  /** Receives what the page sends with `ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
}

const WEB_SCHEMES = /^(https?|about|blob):/i;
// A page with a live player may never finish loading.
const READY_PROGRESS = 0.5;

export function NativeWebView({ source, title, onReady, onError, onMessage }: WebViewProps) {
  return (
    <WebView
      source={source}
      aria-label={title}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      // The library opens a URL outside this list in another app, even without a tap.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => WEB_SCHEMES.test(url)}
      onLoadProgress={({ nativeEvent }) => nativeEvent.progress >= READY_PROGRESS && onReady()}
      onLoad={onReady}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
    />
  );
}
