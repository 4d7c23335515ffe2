import AmountLine from '../../../components/AmountLine';
import AppText from '../../../components/AppText';
import Dialog from '../../../components/Dialog';
import FareBreakdown from '../../../components/FareBreakdown';
import { formatChange } from '../../../constants/format';
import { t } from '../../../constants/i18n';

export default function FareDialog({ priced, bonuses, onClose }) {
  return (
    <Dialog title={t('fare.details')} onClose={onClose}>
      <FareBreakdown priced={priced} />
      {bonuses > 0 && <AmountLine title={t('setup.fromBonuses')} amount={formatChange(-bonuses)} />}
      <AppText variant="caption" tone="hint">
        {t('fare.fixed')}
      </AppText>
    </Dialog>
  );
}
