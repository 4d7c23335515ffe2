import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import { describeError } from '../../../constants/errorText';
import { formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { useIsOnline } from '../../../stores/connection.store';
import EditOutcome from '../parts/EditOutcome';
import FareChange, { FareAsItIs } from './FareChange';
import StaleBanner from '../parts/StaleBanner';

export default function EditFooter({ order, editor, checkDraft }) {
  const isOnline = useIsOnline();
  const { edit, preview, next, hasChanges } = editor;
  const isStale = edit.refusal?.code === 'stale_version';
  const title =
    next && hasChanges
      ? t('edit.confirm', { fare: formatMoney(next.fare) })
      : t('edit.confirmPlain');

  return (
    <>
      {!isOnline && !edit.isUnconfirmed && <StaleBanner orderId={order.id} />}
      <EditOutcome edit={edit} />
      {editor.wasReloaded && !isStale && <Notice text={t('errors.stale_version')} />}
      {editor.warnings.map((warning) => (
        <Notice key={describeError(warning)} tone="danger" text={describeError(warning)} />
      ))}
      {isOnline && <ErrorNotice error={preview.error} onRetry={preview.retry} />}
      {next && hasChanges ? (
        <FareChange order={order} next={next} />
      ) : (
        <FareAsItIs order={order} note={t('edit.currentFare')} />
      )}
      <Button
        title={title}
        busy={edit.isSending || preview.isLoading}
        disabled={!editor.canSend || !isOnline}
        onPress={() => checkDraft() && editor.send()}
      />
    </>
  );
}
