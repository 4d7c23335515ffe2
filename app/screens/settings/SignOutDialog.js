import { isOpen } from '../../../rules/status.js';
import ConfirmDialog from '../../components/ConfirmDialog';
import { t } from '../../constants/i18n';
import { useActiveOrders } from '../../services/orders.service';
import { useSignOut } from '../../services/session.service';

export default function SignOutDialog({ onClose }) {
  const signOut = useSignOut();
  const hasOpenOrder = useActiveOrders().orders.some(isOpen);
  return (
    <ConfirmDialog
      title={t('profile.signOutTitle')}
      text={t(hasOpenOrder ? 'profile.signOutActive' : 'profile.signOutText')}
      actionTitle={t('profile.signOut')}
      mutation={signOut}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}
