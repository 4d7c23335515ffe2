import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import ErrorNotice from '../../components/ErrorNotice';
import MapSheet from '../../components/MapSheet';
import OfflineBanner from '../../components/OfflineBanner';
import TariffCarousel from '../../components/TariffCarousel';
import { t } from '../../constants/i18n';
import { useActiveOrders } from '../../services/orders.service';
import { useTown } from '../../services/town.service';
import { useIsOnline } from '../../stores/connection.store';
import { changeDraft } from '../../stores/draft.store';
import { useRiderPosition } from '../../stores/location.store';
import ActiveOrderLinks from './home/ActiveOrderLinks';
import DebtNotice from './home/DebtNotice';
import DestinationShortcuts from './home/DestinationShortcuts';
import LocationNotice from './parts/LocationNotice';
import PickupPoint from './parts/PickupPoint';
import RideMap from './parts/RideMap';
import { pointOrTownCentre } from './parts/townBounds';
import useAutoPickup from './home/useAutoPickup';
import useDispatcher from './parts/useDispatcher';
import useDraft from './parts/useDraft';
import useOrderResume from './parts/useOrderResume';

export default function MapHome() {
  const town = useTown();
  const active = useActiveOrders();
  const { pickup, tariff } = useDraft();
  const position = useRiderPosition();
  const isOnline = useIsOnline();
  const dispatcher = useDispatcher();
  const auto = useAutoPickup({ isMapShown: useIsFocused(), isRiding: active.orders.length > 0 });
  const [recentred, setRecentred] = useState(0);
  useOrderResume(active);

  const centre = pickup ?? auto.pin ?? pointOrTownCentre(town.data, position);
  const failed = [town, auto.lookup].find((query) => query.isError && !query.data);
  const isFinding = !auto.trouble && !failed && isOnline;

  function locate() {
    auto.locate();
    setRecentred(recentred + 1);
  }

  return (
    <MapSheet
      isTab
      renderMap={(frame) => (
        <RideMap
          {...frame}
          hasPin
          yields={isFinding && !pickup}
          focus={centre && !auto.isDragging ? [centre] : undefined}
          focusToken={recentred}
          markers={position ? [{ ...position, key: 'rider', kind: 'rider' }] : []}
          onDragStart={auto.startDrag}
          onDragEnd={auto.endDrag}
          onLocate={locate}
        />
      )}
      top={
        <>
          {isOnline ? (
            <>
              <LocationNotice trouble={auto.trouble} pickup={pickup} />
              <ErrorNotice error={failed?.error} onRetry={failed?.refetch} />
            </>
          ) : (
            <OfflineBanner onCall={dispatcher?.onPress} />
          )}
          <DebtNotice />
          <ActiveOrderLinks orders={active.orders} />
        </>
      }
    >
      <PickupPoint isAlone pickup={pickup} prompt={isFinding ? t('home.finding') : undefined} />
      <DestinationShortcuts pickupLabel={pickup?.label} />
      {town.data && (
        <TariffCarousel
          tariffs={town.data.tariffs}
          value={tariff}
          onChange={(code) => changeDraft({ tariff: code })}
        />
      )}
    </MapSheet>
  );
}
