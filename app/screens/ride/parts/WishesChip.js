import Chip from '../../../components/Chip';
import { t } from '../../../constants/i18n';
import { chosenWishes } from './wishSummary';

export default function WishesChip({ wishes, onPress }) {
  const names = chosenWishes(wishes).map((wish) => t(`setup.wishChip.${wish}`));
  const title = names.length > 1 ? `${t('wishes.title')} · ${names.length}` : names[0];
  return (
    <Chip
      icon="options-outline"
      title={title ?? t('wishes.title')}
      label={names.length > 0 ? `${t('wishes.title')}: ${names.join(', ')}` : t('wishes.title')}
      highlighted={names.length > 0}
      onPress={onPress}
    />
  );
}
