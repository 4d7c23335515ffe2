import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import { BackButton } from '../../components/Header';
import MapSheet from '../../components/MapSheet';
import Row from '../../components/Row';
import Spinner from '../../components/Spinner';
import useAnnouncement from '../../components/useAnnouncement';
import { describeError } from '../../constants/errorText';
import { formatAddress } from '../../constants/format';
import { t } from '../../constants/i18n';
import { usePlaceAt } from '../../services/places.service';
import { useTown } from '../../services/town.service';
import { useDraftStore } from '../../stores/draft.store';
import { useRiderPosition } from '../../stores/location.store';
import { usePlaceRequestStore } from '../../stores/placeRequest.store';
import { finishPicking, refusalFor } from './places/finishPicking';
import RideMap from './parts/RideMap';
import { pointOrTownCentre } from './parts/townBounds';

/** A house that the map data lacks keeps the number as the rider typed it. */
function withTypedNumber(place, street) {
  if (!place || !street?.typedNumber) return place;
  return { ...place, label: `${street.label}, ${street.typedNumber}`, entrance: street.entrance };
}

export default function PinPicker({ route, navigation }) {
  const street = route.params?.street;
  const { role, current } = usePlaceRequestStore();
  const town = useTown().data;
  const position = useRiderPosition();
  const [start] = useState(
    () => street ?? current ?? useDraftStore.getState().pickup ?? pointOrTownCentre(town, position),
  );
  const [point, setPoint] = useState(start);
  const lookup = usePlaceAt(point);
  const place = withTypedNumber(lookup.data, street);
  const refusal = refusalFor(role, place);
  const isIntercity = place?.inArea === false && !refusal;
  useAnnouncement(place?.label);

  return (
    <MapSheet
      renderMap={(frame) => (
        <RideMap
          {...frame}
          hasPin
          focus={point ? [point] : undefined}
          onDragStart={() => setPoint(null)}
          onDragEnd={setPoint}
        />
      )}
      top={<BackButton />}
      footer={
        <>
          <ErrorNotice error={lookup.error} onRetry={lookup.refetch} />
          <Button
            title={t('common.done')}
            disabled={!place || Boolean(refusal)}
            onPress={() => finishPicking(navigation, place, 2)}
          />
        </>
      }
    >
      <AppText role="heading" variant="section">
        {t(`place.field.${role}`)}
      </AppText>
      <Row
        role="status"
        icon={refusal ? 'alert-circle-outline' : 'location'}
        tone={refusal ? 'danger' : undefined}
        title={place ? formatAddress(place) : t('place.findingAddress')}
        detail={
          refusal ? describeError(refusal) : t(isIntercity ? 'route.intercity' : 'place.moveMap')
        }
        trailing={lookup.isFetching && <Spinner />}
      />
    </MapSheet>
  );
}
