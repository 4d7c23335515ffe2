import { useEffect } from 'react';

import AppText from '../../../components/AppText';
import { t } from '../../../constants/i18n';
import { onForeground } from '../../../platform/foreground';
import { notifier } from '../../../platform/notifier';
import { useAlertsStore } from '../../../stores/alerts.store';

// The rider may have been to the phone's settings.
async function checkPermission() {
  useAlertsStore.setState({ isAllowed: await notifier.isAllowed().catch(() => false) });
}

export default function AlertsNote() {
  const isDenied = useAlertsStore(({ isAllowed }) => isAllowed === false);
  useEffect(() => onForeground(checkPermission), []);
  return (
    <AppText variant="caption" tone="hint">
      {t(isDenied ? 'alerts.denied' : 'alerts.needAppOpen')}
    </AppText>
  );
}
