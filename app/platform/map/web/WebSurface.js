import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCamera } from '../useCamera';
import { useCarPose } from '../useCarPose';
import { useSharedMap } from './useSharedMap';

function Car({ engine, car }) {
  useLayoutEffect(() => engine.car.setTariff(car.tariff), [engine, car.tariff]);
  useCarPose(car, engine.car.place);
  useEffect(() => () => engine.car.place(null), [engine]);
  return null;
}

export default function WebSurface(props) {
  const { town, layout, active, route, previousRoute, markers, car, accessibilityLabel } = props;
  const { width, height } = layout;
  const host = useRef(null);
  const engine = useSharedMap(town, active, props.yields);

  useLayoutEffect(() => engine?.attach(host.current, width, height), [engine, width, height]);
  useLayoutEffect(() => engine?.setMarkers(markers), [engine, markers]);
  useLayoutEffect(() => engine?.setRoutes(route, previousRoute), [engine, route, previousRoute]);
  useEffect(() => engine?.setTown(town), [engine, town]);
  useEffect(() => engine?.setLabel(accessibilityLabel), [engine, accessibilityLabel]);

  const gesture = useCamera(props, {
    ready: Boolean(engine),
    layout,
    moveCamera: (camera, durationMs) => engine.moveCamera(camera, layout, durationMs),
  });
  const startMove = useEffectEvent(() => gesture.grab());
  const endMove = useEffectEvent((camera) => gesture.isDragging() && gesture.release(camera));
  useEffect(() => engine?.watchMoves(startMove, endMove), [engine]);

  return (
    <View ref={host} style={StyleSheet.absoluteFill}>
      {engine && car ? <Car engine={engine} car={car} /> : null}
    </View>
  );
}
