import { t } from '../constants/i18n';
import Dialog from './Dialog';
import ErrorNotice from './ErrorNotice';

/** Asks before something that cannot be undone, and shows how its `mutation` fares. */
export default function ConfirmDialog({ actionTitle, mutation, onConfirm, ...props }) {
  return (
    <Dialog
      action={{
        kind: 'danger',
        title: actionTitle ?? t('confirm.delete'),
        busy: mutation.isPending,
        onPress: onConfirm,
      }}
      closeTitle={t('confirm.cancel')}
      {...props}
    >
      <ErrorNotice error={mutation.error} />
    </Dialog>
  );
}
