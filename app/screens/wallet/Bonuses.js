import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import PagedList from '../../components/PagedList';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import StoredDataNotice from '../../components/StoredDataNotice';
import useFreshOnFocus from '../../components/useFreshOnFocus';
import { formatDateTime } from '../../constants/dates';
import { formatChange, formatMoney } from '../../constants/format';
import { t } from '../../constants/i18n';
import { space } from '../../constants/theme';
import { useBonuses } from '../../services/bonuses.service';
import { useRider } from '../../services/rider.service';
import { useIsOnline } from '../../stores/connection.store';
import ReferralPanel, { invite } from './ReferralPanel';

function renderEntry({ item: { amount, reason, createdAt } }) {
  // Bonuses that were held for an order come back under the same reason.
  const cause = reason === 'trip_payment' && amount > 0 ? 'refund' : reason;
  return (
    <Row
      accessible
      icon={reason === 'referral' ? 'people-outline' : 'car-outline'}
      title={t(`bonuses.reasons.${cause}`)}
      detail={formatDateTime(createdAt)}
      trailing={
        <AppText variant="button" tone={amount > 0 ? 'success' : 'text'}>
          {formatChange(amount)}
        </AppText>
      }
    />
  );
}

function Overview({ bonuses }) {
  return (
    <View style={styles.overview}>
      <Panel navy style={styles.balance}>
        <AppText tone="secondary">{t('bonuses.balance')}</AppText>
        <AppText variant="amount">{formatMoney(bonuses.balance)}</AppText>
        <AppText variant="caption" tone="secondary" centred>
          {t('bonuses.terms')}
        </AppText>
      </Panel>
      <ReferralPanel code={bonuses.referralCode} invited={bonuses.invited} />
      <AppText role="heading" variant="section">
        {t('bonuses.ledger')}
      </AppText>
      {bonuses.entries.length === 0 && <AppText tone="hint">{t('bonuses.empty')}</AppText>}
    </View>
  );
}

export default function Bonuses() {
  const query = useBonuses();
  const isOnline = useIsOnline();
  useFreshOnFocus(query);
  // Order setup reads the balance from the rider, and should agree with this screen.
  useFreshOnFocus(useRider());

  const code = query.data?.referralCode;
  return (
    <Screen
      isTab
      title={t('tabs.Bonuses')}
      scrolls={false}
      footer={
        code && (
          <Button icon="share-social" title={t('bonuses.share')} onPress={() => invite(code)} />
        )
      }
    >
      <StoredDataNotice query={query} isOnline={isOnline} />
      <Loaded query={query}>
        {(bonuses) => (
          <PagedList
            query={query}
            data={bonuses.entries}
            renderItem={renderEntry}
            ListHeaderComponent={<Overview bonuses={bonuses} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.l, paddingBottom: space.s },
  balance: { alignItems: 'center', gap: space.xs },
});
