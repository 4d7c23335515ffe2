import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import { t } from '../../constants/i18n';
import Stars from './Stars';

export default function GivenRating({ rating }) {
  if (!rating) return null;
  return (
    <Panel>
      <AppText tone="secondary">{t('rating.yours')}</AppText>
      <Stars value={rating.stars} size={24} />
      {rating.comment ? <AppText>{rating.comment}</AppText> : null}
    </Panel>
  );
}
