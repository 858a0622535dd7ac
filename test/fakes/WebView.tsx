import { View } from 'react-native';

/** Tests read its `source` prop, and fire its `ready`, `error` and `message` events. */
export function FakeWebView(props) {
  return <View testID="web-view" {...props} />;
}
