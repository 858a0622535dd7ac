import type { WebViewProps } from '@/services/device/WebView';

export function BrowserWebView(_props: WebViewProps) {
  return null;
}
