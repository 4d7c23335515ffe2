import { StyleSheet } from 'react-native';

import { describeError } from '../constants/errorText';
import { t } from '../constants/i18n';
import { space } from '../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

/** Calls `children` with a query's data, stored or fresh; until then a spinner, or Retry. */
export default function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Spinner size="large" style={styles.spinner} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.notLoaded')}
      text={describeError(query.error)}
    >
      <Button title={t('common.retry')} onPress={() => query.refetch()} style={styles.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xl },
  retry: { minWidth: 160 },
});
