import { t } from '../../../constants/i18n';

const WISHES = ['childSeat', 'cardReader', 'forOther', 'comment'];

export const chosenWishes = (wishes) => WISHES.filter((wish) => wishes[wish]);

export const describeWishes = (wishes) =>
  chosenWishes(wishes)
    .map((wish) => (wish === 'comment' ? `“${wishes.comment}”` : t(`wishes.${wish}`)))
    .join(' · ');
