import { View } from 'react-native';

import { usesBonuses, usesCard } from '../../rules/payment.js';
import { formatMoney } from '../constants/format';
import { t } from '../constants/i18n';
import Icon from './Icon';
import Row from './Row';
import ToggleRow from './ToggleRow';

const methodOf = (byCard, withBonuses) =>
  `${withBonuses ? 'bonus_' : ''}${byCard ? 'card' : 'cash'}`;

export const describeCard = ({ brand, last4 }) => `${brand} •• ${last4}`;

function Option({ isChosen, ...props }) {
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      trailing={
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isChosen ? 'accent' : 'hint'}
        />
      }
      {...props}
    />
  );
}

/**
 * Cash or one of `cards` (each `{id, title}`), with or without bonuses. `onChange` gets
 * `{paymentMethod, cardId}`.
 */
export default function PaymentChoice({ method, cardId, cards, balance, onChange, onAddCard }) {
  const withBonuses = usesBonuses(method);
  const choose = (byCard, bonuses, id) =>
    onChange({ paymentMethod: methodOf(byCard, bonuses), cardId: id });

  return (
    <View>
      <View role="radiogroup" aria-label={t('payment.title')}>
        <Option
          icon="cash-outline"
          title={t('payment.cash')}
          isChosen={!usesCard(method)}
          onPress={() => choose(false, withBonuses, null)}
        />
        {cards.map((card) => (
          <Option
            key={card.id}
            icon="card-outline"
            title={card.title}
            isChosen={usesCard(method) && card.id === cardId}
            onPress={() => choose(true, withBonuses, card.id)}
          />
        ))}
      </View>
      {onAddCard && <Row icon="add" title={t('payment.addCard')} onPress={onAddCard} />}
      <ToggleRow
        icon="gift-outline"
        title={t('payment.useBonuses')}
        detail={t('payment.bonusTerms', { balance: formatMoney(balance) })}
        value={withBonuses}
        onChange={(isOn) => choose(usesCard(method), isOn, cardId)}
      />
    </View>
  );
}
