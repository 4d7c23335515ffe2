import { useNavigation } from '@react-navigation/native';

import Notice from '../../../components/Notice';
import { t } from '../../../constants/i18n';
import { openAppSettings } from '../../../platform/system';
import { useDemoPlacement, useTown } from '../../../services/town.service';
import { choosePickup, releasePickup } from '../../../stores/draft.store';
import { askForPickup } from './PickupPoint';

/** Says why the pickup is missing or in doubt, and offers the way on. */
export default function LocationNotice({ trouble, pickup }) {
  const navigation = useNavigation();
  const town = useTown().data;
  const demoPlacement = useDemoPlacement();
  if (!trouble) return null;

  const type = {
    title: t(pickup ? 'location.change' : 'location.type'),
    onPress: () => askForPickup(navigation, pickup),
  };
  const confirm = { title: t('location.confirm'), onPress: () => choosePickup(pickup) };
  const settings = openAppSettings && { title: t('location.settings'), onPress: openAppSettings };
  const placeInTown = town?.demo && {
    title: t('location.placeInTown'),
    onPress: () => demoPlacement.mutate(undefined, { onSuccess: releasePickup }),
  };
  const actions = {
    coarse: [confirm, type],
    denied: [type, placeInTown || settings],
    slow: [type, placeInTown],
    outside: [type, placeInTown],
    pinOutside: [],
  };

  return <Notice text={t(`location.${trouble}`)} actions={actions[trouble]} />;
}
