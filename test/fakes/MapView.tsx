import { Pressable, View } from 'react-native';

export function FakeMapView({ pins, onSelectPin }) {
  return (
    <View testID="map">
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.name}
          onPress={() => onSelectPin?.(pin.id)}
        />
      ))}
    </View>
  );
}
