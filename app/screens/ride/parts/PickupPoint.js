import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ENTRANCE_MAX } from '../../../../rules/limits.js';
import Chip from '../../../components/Chip';
import Dialog from '../../../components/Dialog';
import Field, { isTooLong } from '../../../components/Field';
import RoutePoint from '../../../components/RoutePoint';
import { t } from '../../../constants/i18n';
import { choosePickup } from '../../../stores/draft.store';
import { askForPlace } from '../../../stores/placeRequest.store';

export const askForPickup = (navigation, current) =>
  askForPlace(navigation, { role: 'pickup', current, onPicked: choosePickup });

function EntranceDialog({ pickup, onClose }) {
  const [entrance, setEntrance] = useState(pickup.entrance ?? '');

  function save() {
    if (isTooLong(entrance, ENTRANCE_MAX)) return;
    choosePickup({ ...pickup, entrance: entrance.trim() });
    onClose();
  }

  return (
    <Dialog
      title={pickup.label}
      action={{ title: t('common.save'), onPress: save }}
      onClose={onClose}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label={t('place.entrance')}
        maxCharacters={ENTRANCE_MAX}
        value={entrance}
        onChangeText={setEntrance}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}

/** The draft's pickup. Without one it shows `prompt`. */
export default function PickupPoint({ pickup, prompt = t('place.enterPickup'), isAlone }) {
  const navigation = useNavigation();
  const [isAskingEntrance, setAskingEntrance] = useState(false);
  const title = pickup?.label ?? prompt;

  return (
    <RoutePoint
      kind="pickup"
      title={title}
      label={t('route.pickupLabel', { title })}
      isEmpty={!pickup}
      isAlone={isAlone}
      onPress={() => askForPickup(navigation, pickup)}
    >
      {pickup && (
        <Chip
          title={pickup.entrance ? t('place.entranceShort', pickup) : t('place.entrance')}
          highlighted={Boolean(pickup.entrance)}
          onPress={() => setAskingEntrance(true)}
        />
      )}
      {pickup && isAskingEntrance && (
        <EntranceDialog pickup={pickup} onClose={() => setAskingEntrance(false)} />
      )}
    </RoutePoint>
  );
}
