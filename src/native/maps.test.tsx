import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { createMapProvider } from './maps';
import { isIos } from '../../tests/support/platform';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View {...props} />,
    Marker: View,
    PROVIDER_GOOGLE: 'google',
  };
});

function createCluster(id: string, lat: number, lng: number, weight: number) {
  return { id, lat, lng, weight, label: `$${weight}`, accessibilityLabel: id };
}

const PORTLAND = createCluster('Portland', 45.52, -122.68, 900);
const BEAVERTON = createCluster('Beaverton', 45.49, -122.8, 40);
const SEATTLE = createCluster('Seattle', 47.61, -122.33, 200);

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function renderClusterMap(onClusterPress = jest.fn()) {
  const { ClusterMap } = createMapProvider(true);
  const clusters = [PORTLAND, BEAVERTON, SEATTLE];
  render(<ClusterMap clusters={clusters} onClusterPress={onClusterPress} height={240} />);
}

it('has a map without a Google Maps key only on iOS', () => {
  expect(createMapProvider(false).isAvailable).toBe(isIos);
  expect(createMapProvider(true).isAvailable).toBe(true);
});

it.each([
  [true, 'google'],
  [false, undefined],
])('when having a key is %s, uses the provider %s', (hasKey, provider) => {
  const { PinMap } = createMapProvider(hasKey);
  render(<PinMap coordinate={PORTLAND} accessibilityLabel="Map" height={120} />);
  expect(getMapProps().provider).toBe(provider);
});

it('centres a labelled still map on the pin', () => {
  const { PinMap } = createMapProvider(true);
  render(<PinMap coordinate={PORTLAND} accessibilityLabel="Map of Portland" height={120} />);
  expect(screen.getByRole('img', { name: 'Map of Portland' })).toBeOnTheScreen();
  expect(getMapProps()).toMatchObject({
    region: { latitude: 45.52, longitude: -122.68 },
    scrollEnabled: false,
  });
});

it('fits all clusters', () => {
  renderClusterMap();
  const { latitude, latitudeDelta } = getMapProps().initialRegion;
  expect(latitude - latitudeDelta / 2).toBeLessThan(BEAVERTON.lat);
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(SEATTLE.lat);
});

it('reports the cluster that was tapped', () => {
  const onClusterPress = jest.fn();
  renderClusterMap(onClusterPress);
  fireEvent.press(screen.getByRole('button', { name: 'Seattle' }));
  expect(onClusterPress).toHaveBeenCalledWith('Seattle');
});

it('shows an overlapped label only after the user zooms in', () => {
  renderClusterMap();
  expect(screen.getByText('$900')).toBeOnTheScreen();
  expect(screen.queryByText('$40')).not.toBeOnTheScreen();

  const region = { latitude: 45.5, longitude: -122.7, latitudeDelta: 0.2, longitudeDelta: 0.2 };
  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', region);
  expect(screen.getByText('$40')).toBeOnTheScreen();
});
