import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ThemeContext, themes } from '@/theme';

import { NativeMapView } from './MapView';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: {
      MapView: View,
      StyleURL: { Street: 'street', Dark: 'dark' },
      setAccessToken: jest.fn(async () => null),
      setTelemetryEnabled: jest.fn(),
    },
    Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
    ShapeSource({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ getClusterExpansionZoom: async () => 12 }));
      return <View testID="source" {...props} />;
    },
    CircleLayer: () => null,
    SymbolLayer: () => null,
  };
});

const POINT = { type: 'Point', coordinates: [23.42, 50.45] };
const onSelectPin = jest.fn();

function renderMap({ token = 'pk.test', theme = themes.light } = {}) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
  return render(
    <ThemeContext value={theme}>
      <NativeMapView
        pins={[{ id: 7, name: 'Fara', lat: 50.45, lng: 23.42 }]}
        onSelectPin={onSelectPin}
        renderFailure={(failure) => <Text>{failure}</Text>}
      />
    </ThemeContext>,
  );
}

test('reports a missing token', async () => {
  await renderMap({ token: '' });

  expect(screen.getByText('missingToken')).toBeOnTheScreen();
});

test('turns telemetry off', async () => {
  await renderMap();
  await screen.findByTestId('map');

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('follows the dark theme', async () => {
  await renderMap({ theme: themes.dark });

  expect(await screen.findByTestId('map')).toHaveProp('styleURL', 'dark');
});

test('plots longitude before latitude', async () => {
  await renderMap();

  expect((await screen.findByTestId('source')).props.shape.features[0].geometry).toEqual(POINT);
});

test('a pressed pin is selected', async () => {
  await renderMap();
  const source = await screen.findByTestId('source');

  await source.props.onPress({ features: source.props.shape.features });

  expect(onSelectPin).toHaveBeenCalledWith(7);
});

test('a pressed cluster zooms in', async () => {
  await renderMap();
  const source = await screen.findByTestId('source');

  await source.props.onPress({ features: [{ geometry: POINT, properties: { cluster: true } }] });

  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [23.42, 50.45], zoomLevel: 12 }),
  );
});

test('reports a style that fails to load', async () => {
  await renderMap();

  await fireEvent(await screen.findByTestId('map'), 'mapLoadingError');

  expect(screen.getByText('loadFailed')).toBeOnTheScreen();
});

test('a missing tile leaves a loaded map in place', async () => {
  await renderMap();
  await fireEvent(await screen.findByTestId('map'), 'didFinishLoadingStyle');

  await fireEvent(screen.getByTestId('map'), 'mapLoadingError');

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});
