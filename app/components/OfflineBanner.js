import { t } from '../constants/i18n';
import Notice from './Notice';

/** `detail` says what the outage means on this screen. */
export default function OfflineBanner({ detail, note, onCall, style }) {
  return (
    <Notice
      tone="danger"
      text={[t('common.offline'), detail].filter(Boolean).join(' ')}
      note={note}
      actions={[onCall && { title: t('common.callDispatcher'), onPress: onCall }]}
      style={style}
    />
  );
}
