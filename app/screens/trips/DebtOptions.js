import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { amountDue } from '../../../rules/payment.js';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import ErrorNotice from '../../components/ErrorNotice';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import { describeCard } from '../../components/PaymentChoice';
import Row from '../../components/Row';
import { formatMoney } from '../../constants/format';
import { t } from '../../constants/i18n';
import { space } from '../../constants/theme';
import { useCards } from '../../services/cards.service';
import { useRetryPayment } from '../../services/payments.service';
import CashOffer from './CashOffer';

function CardPicker({ order, onPick, onClose }) {
  const navigation = useNavigation();
  const cards = useCards();

  const closeAnd = (action) => () => {
    onClose();
    action();
  };

  return (
    <Dialog title={t('debt.payWith', { amount: formatMoney(amountDue(order)) })} onClose={onClose}>
      <View>
        <Loaded query={cards}>
          {(saved) =>
            saved.map((card) => (
              <Row
                key={card.id}
                icon="card-outline"
                title={describeCard(card)}
                onPress={closeAnd(() => onPick(card.id))}
              />
            ))
          }
        </Loaded>
        <Row
          icon="add"
          title={t('payment.addCard')}
          onPress={closeAnd(() => navigation.navigate('AddCard'))}
        />
      </View>
    </Dialog>
  );
}

/** The ways to settle an unpaid order. It shows nothing for any other. */
export default function DebtOptions({ order }) {
  const retry = useRetryPayment(order.id);
  const [isPicking, setPicking] = useState(false);
  if (order.paymentStatus !== 'unpaid') return null;

  return (
    <View style={styles.options}>
      {retry.error ? (
        <ErrorNotice error={retry.error} />
      ) : (
        <Notice tone="danger" text={t(retry.isSuccess ? 'debt.declinedAgain' : 'debt.declined')} />
      )}
      <Button title={t('debt.retry')} busy={retry.isPending} onPress={() => retry.mutate()} />
      <Button
        kind="outline"
        icon="card-outline"
        title={t('debt.otherCard')}
        disabled={retry.isPending}
        onPress={() => setPicking(true)}
      />
      <CashOffer order={order} />
      {isPicking && (
        <CardPicker order={order} onPick={retry.mutate} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: space.s } });
