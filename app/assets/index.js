// The PNGs are drawn from art/ by scripts/draw-assets.js, at three times the size they are shown.

/** Side views by tariff, 120 x 56 pt. */
export const carPictures = {
  economy: require('./pictures/car-economy.png'),
  comfort: require('./pictures/car-comfort.png'),
  lady: require('./pictures/car-lady.png'),
  auction: require('./pictures/car-auction.png'),
};

/** 96 x 96 pt. */
export const logo = require('./pictures/logo.png');

/** 40 x 52 pt, with its tip at the bottom centre. */
export const centrePin = require('./pictures/centre-pin.png');
