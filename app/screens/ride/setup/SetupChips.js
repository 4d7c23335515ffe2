import { useState } from 'react';

import { usesCard } from '../../../../rules/payment.js';
import Chip, { ChipRow } from '../../../components/Chip';
import { describeCard } from '../../../components/PaymentChoice';
import { t } from '../../../constants/i18n';
import PaymentDialog from './PaymentDialog';
import WishesChip from '../parts/WishesChip';

/** What the order is set to beyond its route and tariff, at a glance. */
export default function SetupChips({ draft, payment, onMore }) {
  const [isChoosingPayment, setChoosingPayment] = useState(false);
  const paymentTitle =
    payment.method === 'card' && payment.card
      ? describeCard(payment.card)
      : t(`payment.${payment.method}`);

  return (
    <>
      <ChipRow>
        <Chip
          icon={usesCard(payment.method) ? 'card-outline' : 'cash-outline'}
          title={paymentTitle}
          label={`${t('payment.title')}: ${paymentTitle}`}
          onPress={() => setChoosingPayment(true)}
        />
        <WishesChip wishes={draft.wishes} onPress={() => onMore('start')} />
        <Chip
          icon="car-outline"
          title={`×${draft.cars}`}
          label={t('setup.carCount', draft)}
          highlighted={draft.cars > 1}
          onPress={() => onMore('end')}
        />
      </ChipRow>
      {isChoosingPayment && (
        <PaymentDialog
          payment={payment}
          wishes={draft.wishes}
          onClose={() => setChoosingPayment(false)}
        />
      )}
    </>
  );
}
