import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Loaded from '../../components/Loaded';
import OfflineBanner from '../../components/OfflineBanner';
import Panel from '../../components/Panel';
import { describeCard } from '../../components/PaymentChoice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import { t } from '../../constants/i18n';
import { space } from '../../constants/theme';
import { useCards, useDeleteCard, useMakeCardDefault } from '../../services/cards.service';
import { useTown } from '../../services/town.service';
import { useIsOnline } from '../../stores/connection.store';
import { showToast } from '../../stores/toast.store';

function DeleteCardDialog({ card, onClose }) {
  const deletion = useDeleteCard();

  function finish() {
    showToast(t('cards.deleted'));
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('cards.deleteTitle', { card: describeCard(card) })}
      mutation={deletion}
      onConfirm={() => deletion.mutate(card.id, { onSuccess: finish })}
      onClose={onClose}
    />
  );
}

function SavedCards({ cards, onDelete }) {
  const choice = useMakeCardDefault();
  return (
    <>
      <Panel flush role="radiogroup" aria-label={t('cards.default')} style={styles.cards}>
        {cards.map((card) => (
          <View key={card.id} style={styles.card}>
            <Row
              role="radio"
              aria-checked={card.isDefault}
              icon={card.isDefault ? 'checkmark-circle' : 'ellipse-outline'}
              title={describeCard(card)}
              detail={t(card.isDefault ? 'cards.default' : 'cards.makeDefault')}
              trailing={choice.isPending && choice.variables === card.id ? <Spinner /> : null}
              onPress={() => card.isDefault || choice.mutate(card.id)}
              style={styles.choice}
            />
            <IconButton
              icon="trash-outline"
              tone="hint"
              label={t('cards.deleteNamed', { card: describeCard(card) })}
              onPress={() => onDelete(card)}
            />
          </View>
        ))}
      </Panel>
      <ErrorNotice error={choice.error} onRetry={() => choice.mutate(choice.variables)} />
      <AppText variant="caption" tone="hint">
        {t('cards.safe')}
      </AppText>
    </>
  );
}

export default function Cards({ navigation }) {
  const query = useCards();
  const isOff = useTown().data?.cards === false;
  const isOnline = useIsOnline();
  const [deleting, setDeleting] = useState(null);

  const empty = (
    <EmptyState
      icon="card-outline"
      title={t(isOff ? 'cards.offTitle' : 'cards.emptyTitle')}
      text={t(isOff ? 'cards.offText' : 'cards.safe')}
    />
  );
  const addCard = () => navigation.navigate('AddCard');

  return (
    <Screen
      title={t('cards.title')}
      footer={!isOff && <Button icon="add" title={t('payment.addCard')} onPress={addCard} />}
    >
      {!isOnline && query.data && <OfflineBanner />}
      <Loaded query={query}>
        {(cards) =>
          cards.length > 0 ? <SavedCards cards={cards} onDelete={setDeleting} /> : empty
        }
      </Loaded>
      {deleting && <DeleteCardDialog card={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingRight: space.xs },
  card: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
});
