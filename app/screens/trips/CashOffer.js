import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { amountDue } from '../../../rules/payment.js';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { formatMoney } from '../../constants/format';
import { t } from '../../constants/i18n';
import { dial } from '../../platform/system';
import { useTown } from '../../services/town.service';
import { queueMessage, useOutboxStore } from '../../stores/outbox.store';

/** Tells the driver by chat that the debt will be paid in cash. Dispatch then confirms it. */
export default function CashOffer({ order }) {
  const navigation = useNavigation();
  const phone = useTown().data?.dispatcherPhone;
  const [isOffered, setOffered] = useState(false);
  const text = t('debt.cashMessage', { amount: formatMoney(amountDue(order)) });
  const unsent = useOutboxStore((outbox) =>
    outbox.unsent.findLast((message) => message.orderId === order.id && message.text === text),
  );
  const call = phone && { title: t('common.callDispatcher'), onPress: () => dial(phone) };

  // After a cancel there is no driver at hand to take the money.
  if (order.status !== 'completed' || unsent?.rejectedWith) {
    return <Notice text={t('debt.cashByPhone')} actions={[call]} />;
  }

  if (isOffered || unsent) {
    const openChat = () => navigation.navigate('Chat', { orderId: order.id });
    return (
      <Notice
        text={t(unsent ? 'debt.cashQueued' : 'debt.cashTold')}
        actions={[{ title: t('chat.title'), onPress: openChat }, call]}
      />
    );
  }

  function offer() {
    queueMessage(order.id, { text });
    setOffered(true);
  }

  return <Button kind="outline" icon="cash-outline" title={t('debt.cash')} onPress={offer} />;
}
