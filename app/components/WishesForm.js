import { StyleSheet, View } from 'react-native';

import { WISH_SURCHARGES } from '../../rules/fare.js';
import { COMMENT_MAX } from '../../rules/limits.js';
import { EQUIPMENT } from '../../rules/wishes.js';
import { describeError } from '../constants/errorText';
import { formatChange } from '../constants/format';
import { t } from '../constants/i18n';
import { space } from '../constants/theme';
import Field from './Field';
import PhoneField from './PhoneField';
import ToggleRow from './ToggleRow';

const ICONS = { childSeat: 'happy-outline', cardReader: 'card-outline' };

const priceOf = (wish) =>
  WISH_SURCHARGES[wish] ? formatChange(WISH_SURCHARGES[wish]) : t('wishes.free');

/**
 * `onChange` gets only the changed wishes. `locks` holds a refusal for each piece of equipment that
 * cannot be switched, and `problem` the refusal from `checkWishes` once it should be shown.
 */
export default function WishesForm({ wishes, locks = {}, problem, phoneRef, onChange, onFocus }) {
  return (
    <View>
      {EQUIPMENT.map((wish) => (
        <ToggleRow
          key={wish}
          icon={ICONS[wish]}
          title={t(`wishes.${wish}`)}
          detail={locks[wish] ? describeError(locks[wish]) : priceOf(wish)}
          isLocked={Boolean(locks[wish])}
          value={wishes[wish]}
          onChange={(isOn) => onChange({ [wish]: isOn })}
        />
      ))}
      <ToggleRow
        icon="people-outline"
        title={t('wishes.forOther')}
        detail={t('wishes.forOtherDetail')}
        value={wishes.forOther}
        onChange={(forOther) => onChange({ forOther })}
      />
      {wishes.forOther && (
        <PhoneField
          ref={phoneRef}
          label={t('wishes.otherPhone')}
          value={wishes.otherPhone}
          error={problem?.field === 'wishes.otherPhone' && describeError(problem)}
          onChange={(otherPhone) => onChange({ otherPhone })}
          onFocus={onFocus}
          style={styles.field}
        />
      )}
      <Field
        multiline
        label={t('wishes.comment')}
        placeholder={t('wishes.commentExample')}
        maxCharacters={COMMENT_MAX}
        value={wishes.comment}
        onChangeText={(comment) => onChange({ comment })}
        onFocus={onFocus}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { marginTop: space.s } });
