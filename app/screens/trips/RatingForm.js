import { RATING_COMMENT_MAX } from '../../../rules/limits.js';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import LiveText from '../../components/LiveText';
import Panel from '../../components/Panel';
import { t } from '../../constants/i18n';
import { StarChoice } from './Stars';

/** `form` comes from useRatingForm. */
export default function RatingForm({ form }) {
  return (
    <Panel>
      <AppText role="heading" variant="section" centred>
        {t('rating.title')}
      </AppText>
      <StarChoice value={form.stars} onChange={form.setStars} />
      {form.lacksStars && (
        <LiveText role="alert" variant="caption" tone="danger" centred>
          {t('rating.starsMissing')}
        </LiveText>
      )}
      <Field
        multiline
        label={t('rating.comment')}
        maxCharacters={RATING_COMMENT_MAX}
        value={form.comment}
        onChangeText={form.setComment}
      />
    </Panel>
  );
}
