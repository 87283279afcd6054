import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { palette } from '@/helpers/theme';
import RouteSketch, { MAP_FRAME } from './RouteSketch';

// On Android the map view crashes without a Google key.
const HAS_MAP = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY);

function span(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return [(least + most) / 2, Math.max((most - least) * 1.5, 0.005)];
}

export default function RouteMap({ line, straight, label }) {
  if (!HAS_MAP) return <RouteSketch line={line} straight={straight} label={label} />;
  const points = line.map(([latitude, longitude]) => ({ latitude, longitude }));
  const [latitude, latitudeDelta] = span(points.map((point) => point.latitude));
  const [longitude, longitudeDelta] = span(points.map((point) => point.longitude));
  return (
    <View accessible role="img" aria-label={label} style={MAP_FRAME}>
      <MapView
        style={StyleSheet.absoluteFill}
        region={{ latitude, longitude, latitudeDelta, longitudeDelta }}
        scrollEnabled={false}
      >
        <Polyline
          coordinates={points}
          strokeColor={palette.violet}
          strokeWidth={4}
          lineDashPattern={straight ? [4, 10] : undefined}
        />
        <Marker coordinate={points[0]} title="Start" pinColor={palette.violet} />
        <Marker coordinate={points.at(-1)} title="School" pinColor={palette.leafFill} />
      </MapView>
    </View>
  );
}
