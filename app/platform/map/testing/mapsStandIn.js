// Stands in for react-native-maps, whose native views do not exist under Jest.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const mapCommands = { animateToRegion: jest.fn(), coordinateForPoint: jest.fn() };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View {...props} />;
}

export const Marker = (props) => <View {...props} />;

export const Polyline = (props) => <View {...props} />;
