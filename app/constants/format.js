import { t } from './i18n';

const MINUS = '−';

const signOf = (amount) => (amount < 0 ? MINUS : '+');

export const formatMoney = (roubles) => `${roubles < 0 ? MINUS : ''}${Math.abs(roubles)}\u00A0₽`;

export const formatDistance = (metres) =>
  t('units.km', { value: (metres / 1000).toFixed(1).replace('.', t('units.decimalMark')) });

export const formatDuration = (seconds) =>
  t('units.min', { value: Math.max(1, Math.round(seconds / 60)) });

/** "+50 ₽", "−2.1 km": a difference in the unit of `format`. */
export const formatChange = (difference, format = formatMoney) =>
  signOf(difference) + format(Math.abs(difference));

export const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const formatRoute = ({ distanceM, durationS, intercity }) =>
  [formatDistance(distanceM), formatDuration(durationS), intercity && t('route.intercity')]
    .filter(Boolean)
    .join(' · ');

export const formatAddress = ({ label, entrance }) =>
  entrance ? `${label}, ${t('place.entranceNumber', { entrance })}` : label;
