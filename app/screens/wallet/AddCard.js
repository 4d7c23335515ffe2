import { useEffect, useState } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import { t } from '../../constants/i18n';
import HostedForm from '../../platform/HostedForm';
import { restartCardForm, useCardForm, useSavedCard } from '../../services/cards.service';
import { showToast } from '../../stores/toast.store';

const CONFIRMATION_WAIT_MS = 15_000;

/** `stage` is filling, failed, confirming (the form has ended) or unconfirmed. */
function CardEntry({ form, navigation }) {
  const [stage, setStage] = useState('filling');
  const { card, lookAgain } = useSavedCard(form);
  const isSaved = Boolean(card);

  useEffect(() => {
    if (!isSaved) return;
    showToast(t('cards.added'));
    navigation.goBack();
  }, [isSaved, navigation]);

  // Reaching the return page proves nothing: only the provider's word to our server saves a card.
  useEffect(() => {
    if (stage !== 'confirming') return undefined;
    lookAgain();
    const timer = setTimeout(() => setStage('unconfirmed'), CONFIRMATION_WAIT_MS);
    return () => clearTimeout(timer);
  }, [stage, lookAgain]);

  if (stage === 'filling') {
    const leaveFor = (next) => () => setStage((now) => (now === 'filling' ? next : now));
    return (
      <HostedForm
        form={form}
        title={t('cards.form')}
        onReturn={leaveFor('confirming')}
        onFailure={leaveFor('failed')}
      />
    );
  }
  return (
    <EmptyState
      icon="card-outline"
      title={t(`cards.${stage}`)}
      text={stage === 'unconfirmed' && t('cards.mayAppear')}
    >
      {stage === 'confirming' ? (
        <Spinner size="large" />
      ) : (
        <Button title={t('cards.startAgain')} onPress={restartCardForm} />
      )}
    </EmptyState>
  );
}

export default function AddCard({ navigation }) {
  const query = useCardForm();
  return (
    <Screen title={t('payment.addCard')} scrolls={false}>
      <Loaded query={query}>
        {(form) => <CardEntry key={form.url} form={form} navigation={navigation} />}
      </Loaded>
    </Screen>
  );
}
