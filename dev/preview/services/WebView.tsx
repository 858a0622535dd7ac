import { useEffect, useRef } from 'react';

import type { WebViewProps } from '@/services/device/WebView';

const BRIDGE_SCRIPT =
  "<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>";

export function BrowserWebView({ source, title, onReady, onError, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const handleMessage = (event: MessageEvent) => {
      if (event.source === frameRef.current?.contentWindow) onMessage(String(event.data));
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  const handleLoad = () => {
    if ('html' in source) return onReady();
    // An iframe also fires `load` for the browser's own error page.
    fetch(source.uri, { method: 'HEAD', mode: 'no-cors' }).then(onReady, onError);
  };

  return (
    <iframe
      ref={frameRef}
      title={title}
      {...('html' in source ? { srcDoc: BRIDGE_SCRIPT + source.html } : { src: source.uri })}
      allow="autoplay; fullscreen"
      onLoad={handleLoad}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
