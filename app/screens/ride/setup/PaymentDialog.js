import { useNavigation } from '@react-navigation/native';

import { usesCard } from '../../../../rules/payment.js';
import Dialog from '../../../components/Dialog';
import PaymentChoice, { describeCard } from '../../../components/PaymentChoice';
import { t } from '../../../constants/i18n';
import { useTown } from '../../../services/town.service';
import { changeDraft } from '../../../stores/draft.store';
import { showToast } from '../../../stores/toast.store';

export default function PaymentDialog({ payment, wishes, onClose }) {
  const navigation = useNavigation();
  const takesCards = useTown().data?.cards;

  function choose(choice) {
    const dropsReader = wishes.cardReader && usesCard(choice.paymentMethod);
    changeDraft({ ...choice, ...(dropsReader && { wishes: { ...wishes, cardReader: false } }) });
    if (dropsReader) showToast(t('setup.readerDropped'), 'info');
  }

  function addCard() {
    onClose();
    navigation.navigate('AddCard');
  }

  return (
    <Dialog title={t('payment.title')} closeTitle={t('common.done')} onClose={onClose}>
      <PaymentChoice
        method={payment.method}
        cardId={payment.card?.id}
        cards={payment.cards.map((card) => ({ id: card.id, title: describeCard(card) }))}
        balance={payment.balance}
        onChange={choose}
        onAddCard={takesCards ? addCard : undefined}
      />
    </Dialog>
  );
}
