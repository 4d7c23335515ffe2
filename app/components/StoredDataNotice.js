import { StyleSheet } from 'react-native';

import { t } from '../constants/i18n';
import { space } from '../constants/theme';
import ErrorNotice from './ErrorNotice';
import OfflineBanner from './OfflineBanner';

/** Above a list: says why the data of `query` may be out of date. */
export default function StoredDataNotice({ query, isOnline }) {
  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineBanner detail={t('history.stored')} style={styles.notice} />;
  return (
    <ErrorNotice
      error={query.isRefetchError && query.error}
      onRetry={query.refetch}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginBottom: space.s },
});
