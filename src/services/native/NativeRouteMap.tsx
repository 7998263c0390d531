import { useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';

import { computeBounds, type Position } from '@/logic/run/geodesy';
import { ColorSchemeContext, useColors } from '@/theme';

import type { RouteMapProps } from '../run';

const REGION_MARGIN_FACTOR = 1.4;
const MIN_REGION_DEGREES = 0.002;

function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function computeRegion(positions: readonly Position[]): Region {
  const { center, latSpan, lonSpan } = computeBounds(positions);
  return {
    ...convertToLatLng(center),
    latitudeDelta: Math.max(MIN_REGION_DEGREES, latSpan * REGION_MARGIN_FACTOR),
    longitudeDelta: Math.max(MIN_REGION_DEGREES, lonSpan * REGION_MARGIN_FACTOR),
  };
}

export function NativeRouteMap({ segments, isInteractive = false }: RouteMapProps) {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const region = useMemo(() => computeRegion(segments.flat()), [segments]);
  const lines = useMemo(() => segments.map((segment) => segment.map(convertToLatLng)), [segments]);
  const start = lines[0]?.[0];
  const end = lines.at(-1)?.at(-1);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {lines.map((coordinates, index) => (
        <Polyline key={index} coordinates={coordinates} strokeColor={colors.run} strokeWidth={4} />
      ))}
      {start && <Marker coordinate={start} pinColor={colors.done} />}
      {end && <Marker coordinate={end} pinColor={colors.accentFill} />}
    </MapView>
  );
}
