import { bonusShares, usesBonuses, usesCard } from '../../../../rules/payment.js';
import { useCards } from '../../../services/cards.service';
import { useRider } from '../../../services/rider.service';

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** How the draft would be paid, given the cards and bonuses that the rider has now. */
export default function usePayment({ paymentMethod, cardId, cars }, fare) {
  const cards = useCards().data;
  const balance = useRider().data?.bonusBalance ?? 0;
  const card = cards?.find(({ id }) => id === cardId) ?? cards?.find(({ isDefault }) => isDefault);
  // The remembered card may have been deleted since.
  const method = cards?.length === 0 ? paymentMethod.replace('card', 'cash') : paymentMethod;
  return {
    method,
    card: usesCard(method) ? card : undefined,
    cards: cards ?? [],
    balance,
    bonuses: usesBonuses(method) && fare ? sum(bonusShares(balance, Array(cars).fill(fare))) : 0,
  };
}
