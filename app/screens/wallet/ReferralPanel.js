import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { REFERRAL_BONUS } from '../../../rules/limits.js';
import AmountLine from '../../components/AmountLine';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Panel from '../../components/Panel';
import { formatMoney } from '../../constants/format';
import { t } from '../../constants/i18n';
import { colors, radii, space } from '../../constants/theme';
import { shareText } from '../../platform/share';
import { showToast } from '../../stores/toast.store';

async function copy(text, confirmation) {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast(confirmation);
  else showToast(t('bonuses.notCopied'), 'danger');
}

/** Opens the share sheet, or copies the invitation where there is none. */
export function invite(code) {
  const text = t('bonuses.invitation', { code });
  return shareText(text).catch(() => copy(text, t('bonuses.invitationCopied')));
}

export default function ReferralPanel({ code, invited }) {
  return (
    <Panel>
      <AppText role="heading" variant="button">
        {t('bonuses.offer', { bonus: formatMoney(REFERRAL_BONUS) })}
      </AppText>
      <AppText tone="secondary">{t('bonuses.how')}</AppText>
      <View style={styles.code}>
        <View style={styles.texts}>
          <AppText variant="caption" tone="hint">
            {t('bonuses.code')}
          </AppText>
          <AppText selectable testID="referral-code" variant="section" style={styles.letters}>
            {code}
          </AppText>
        </View>
        <IconButton
          icon="copy-outline"
          tone="accent"
          label={t('bonuses.copy')}
          onPress={() => copy(code, t('bonuses.copied'))}
        />
      </View>
      <AmountLine title={t('bonuses.invited')} amount={invited} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  texts: { flex: 1, paddingVertical: space.s },
  letters: { letterSpacing: 2 },
});
