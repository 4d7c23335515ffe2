import { useState } from 'react';

import { usesCard } from '../../../../rules/payment.js';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { formatMoney, formatRoute } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import FareDialog from '../parts/FareDialog';

export default function FareRow({ order }) {
  const [isOpen, setOpen] = useState(false);
  const fare = formatMoney(order.fare);
  const payment = t(`payment.${order.paymentMethod}`);
  const route = [formatRoute(order), order.intercity && t('route.intercity')]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Row
        icon={usesCard(order.paymentMethod) ? 'card-outline' : 'cash-outline'}
        title={payment}
        detail={route}
        label={`${t('fare.title')} ${fare}, ${payment}, ${route}`}
        trailing={
          <>
            <AppText variant="title">{fare}</AppText>
            <Icon name="information-circle-outline" size={20} tone="hint" />
          </>
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FareDialog priced={order} bonuses={order.bonusApplied} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
