import { describeError } from '../constants/errorText';
import { t } from '../constants/i18n';
import Notice from './Notice';

/** Shows nothing without an `error`. Retry is offered only where trying again could help. */
export default function ErrorNotice({ error, onRetry, actions = [], style }) {
  if (!error) return null;
  const canRetry = onRetry && (!error.isRefusal || error.code === 'rate_limited');
  return (
    <Notice
      tone="danger"
      text={describeError(error)}
      actions={[canRetry && { title: t('common.retry'), onPress: () => onRetry() }, ...actions]}
      style={style}
    />
  );
}
