import Notice from '../../../components/Notice';
import { describeError } from '../../../constants/errorText';
import { t } from '../../../constants/i18n';

/** An edit that was refused, or that got no answer. It is never shown as done until it is. */
export default function EditOutcome({ edit }) {
  if (edit.refusal) {
    const tone = edit.refusal.code === 'stale_version' ? 'info' : 'danger';
    return <Notice tone={tone} text={describeError(edit.refusal)} />;
  }
  if (!edit.isUnconfirmed) return null;
  return (
    <Notice
      tone="danger"
      text={t('edit.unconfirmed')}
      actions={[{ title: t('common.retry'), onPress: edit.retry }]}
    />
  );
}
