import { t } from '../constants/i18n';
import AppText from './AppText';

/** Names the firm that carries the rider, where the town's settings do. */
export default function CarrierLine({ town }) {
  if (!town?.carrier) return null;
  return (
    <AppText selectable variant="caption" tone="hint" centred>
      {t('profile.carrier', { carrier: town.carrier })}
    </AppText>
  );
}
