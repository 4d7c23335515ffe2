import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '../constants/i18n';
import Dialog from './Dialog';

/** While `when` holds, any way of leaving the screen asks first. */
export default function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!when || !leaving) return null;
  return (
    <Dialog
      title={t('common.discardTitle')}
      text={t('common.discardText')}
      action={{
        kind: 'danger',
        title: t('common.discard'),
        onPress: () => navigation.dispatch(leaving),
      }}
      closeTitle={t('common.keepEditing')}
      onClose={() => setLeaving(null)}
    />
  );
}
