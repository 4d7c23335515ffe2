import { Image } from 'react-native';

import { carPictures } from '../assets';

const HEIGHT_TO_WIDTH = 56 / 120;

export default function CarPicture({ tariff, width }) {
  return (
    <Image
      aria-hidden
      source={carPictures[tariff]}
      fadeDuration={0}
      style={{ width, height: width * HEIGHT_TO_WIDTH }}
    />
  );
}
