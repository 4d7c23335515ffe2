import { useState } from 'react';
import { Keyboard } from 'react-native';

import { normalizePhone } from '../../../rules/phone.js';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import PhoneField from '../../components/PhoneField';
import { t } from '../../constants/i18n';
import { useRequestCode } from '../../services/session.service';
import { useTown } from '../../services/town.service';
import AuthFrame from './AuthFrame';
import ReferralField from './ReferralField';

export default function PhoneSignIn({ navigation }) {
  const town = useTown().data;
  const requestCode = useRequestCode();
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const [referralCode, setReferralCode] = useState(null);
  const phone = normalizePhone(typed);

  function submit() {
    setTried(true);
    if (!phone) return;
    // The next screen makes room for the keyboard only if it sees it open.
    Keyboard.dismiss();
    requestCode.mutate(phone, {
      onSuccess: ({ resendAt }) =>
        navigation.navigate('CodeEntry', { phone, resendAt, referralCode: referralCode ?? '' }),
    });
  }

  return (
    <AuthFrame
      title={town ? t('auth.titleInTown', { town: town.name }) : t('common.appName')}
      text={t(town?.demo ? 'auth.introInDemo' : 'auth.intro')}
      footer={
        <>
          <ErrorNotice error={requestCode.error} onRetry={submit} />
          <Button title={t('auth.getCode')} busy={requestCode.isPending} onPress={submit} />
        </>
      }
    >
      <PhoneField
        autoFocus
        autoComplete="tel"
        label={t('auth.phone')}
        value={typed}
        error={hasTried && !phone && t('errors.invalid_phone')}
        onChange={setTyped}
        onSubmitEditing={submit}
      />
      {referralCode === null ? (
        <Button kind="quiet" title={t('auth.haveReferral')} onPress={() => setReferralCode('')} />
      ) : (
        <ReferralField
          autoFocus
          value={referralCode}
          onChangeText={setReferralCode}
          onSubmitEditing={submit}
        />
      )}
    </AuthFrame>
  );
}
