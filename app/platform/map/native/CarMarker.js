import { useState } from 'react';
import { carPicture, stackingOf } from '../pictures';
import { useCarPose } from '../useCarPose';
import PictureMarker from './PictureMarker';

/** Holds the pose itself, so that a moving car renders nothing else. */
export default function CarMarker({ car }) {
  const [pose, setPose] = useState(null);
  useCarPose(car, setPose);
  if (!pose) return null;
  return (
    <PictureMarker
      testID="map-car"
      picture={carPicture(car.tariff)}
      lat={pose.lat}
      lon={pose.lon}
      heading={pose.heading}
      zIndex={stackingOf('car')}
    />
  );
}
