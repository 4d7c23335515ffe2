import { t } from '../../../constants/i18n';
import { dial } from '../../../platform/system';
import { useTown } from '../../../services/town.service';

/** The "Call dispatcher" action, if the firm has given a number. */
export default function useDispatcher() {
  const phone = useTown().data?.dispatcherPhone;
  return phone ? { title: t('common.callDispatcher'), onPress: () => dial(phone) } : null;
}
