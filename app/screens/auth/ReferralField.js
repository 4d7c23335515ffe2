import Field from '../../components/Field';
import { t } from '../../constants/i18n';

export default function ReferralField(props) {
  return (
    <Field
      label={t('auth.referralCode')}
      icon="gift-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
