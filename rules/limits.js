export const MAX_STOPS = 3;
export const MAX_CARS = 5;

// Lengths are in characters as `countCharacters` counts them.
export const COMMENT_MAX = 200;
export const TEMPLATE_NAME_MAX = 30;
export const NAME_MAX = 60;
export const MESSAGE_MAX = 1000;
export const RATING_COMMENT_MAX = 500;
export const LABEL_MAX = 300;
export const ENTRANCE_MAX = 20;
export const QUERY_MAX = 200;

export const CODE_LENGTH = 6;
export const CODE_RESEND_S = 30;

export const PRICE_STEP = 10;
export const REFERRAL_BONUS = 100;
