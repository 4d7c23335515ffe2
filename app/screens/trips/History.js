import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import StoredDataNotice from '../../components/StoredDataNotice';
import { t } from '../../constants/i18n';
import { useHistory } from '../../services/history.service';
import { useIsOnline } from '../../stores/connection.store';
import PastOrder from './PastOrder';

const renderOrder = ({ item }) => <PastOrder order={item} />;

export default function History({ navigation }) {
  const history = useHistory();
  const isOnline = useIsOnline();
  return (
    <Screen isTab title={t('tabs.History')} scrolls={false}>
      <StoredDataNotice query={history} isOnline={isOnline} />
      <Loaded query={history}>
        {(orders) =>
          orders.length > 0 || history.hasNextPage ? (
            <PagedList query={history} data={orders} renderItem={renderOrder} />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('history.emptyTitle')}
              text={t('history.emptyText')}
            >
              <Button title={t('history.order')} onPress={() => navigation.navigate('Map')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
