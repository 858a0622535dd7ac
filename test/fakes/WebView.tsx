export function FakeWebView() {
  return null;
}
