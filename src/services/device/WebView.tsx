export type WebViewProps = Record<string, never>;

export function NativeWebView(_props: WebViewProps) {
  return null;
}
