import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Chip, { ChipRow } from '../../components/Chip';
import FareStepper from '../../components/FareStepper';
import LeaveGuard from '../../components/LeaveGuard';
import MapSheet from '../../components/MapSheet';
import RouteEditor from '../../components/RouteEditor';
import Row from '../../components/Row';
import WishesForm from '../../components/WishesForm';
import { t } from '../../constants/i18n';
import { tariffName } from '../../constants/tariffs';
import { space } from '../../constants/theme';
import { useOrder } from '../../services/orders.service';
import { askForPlace } from '../../stores/placeRequest.store';
import { showToast } from '../../stores/toast.store';
import EditFooter from './edit/EditFooter';
import LockedPickup from './parts/LockedPickup';
import MapTopBar from './parts/MapTopBar';
import MissingEquipment from './edit/MissingEquipment';
import { useMapCar } from './active/OrderMap';
import RideMap, { routeView } from './parts/RideMap';
import useOrderEditor from './edit/useOrderEditor';
import useWishesCheck from './parts/useWishesCheck';
import WishesChip from './parts/WishesChip';

function EditMap({ order, shown, next, ...frame }) {
  const car = useMapCar(order);
  const path = next?.path ?? order.path;
  return (
    <RideMap
      {...frame}
      {...routeView({ ...order, ...shown, path }, path === order.path ? undefined : order.path)}
      car={car}
    />
  );
}

function FareControl({ editor: { offer, locks, changeOffer }, onFocus }) {
  if (locks.raiseFare)
    return (
      <Row icon="lock-closed-outline" title={t('fare.title')} detail={t('edit.fareFixedInTrip')} />
    );
  return (
    <FareStepper
      {...offer}
      note={locks.lowerFare && t('edit.fareOnlyUp')}
      onChange={changeOffer}
      onFocus={onFocus}
    />
  );
}

export default function EditOrder({ route, navigation }) {
  const sheet = useRef(null);
  const isFocused = useIsFocused();
  // Only Active order opens this screen, so the order is at hand.
  const order = useOrder(route.params.orderId).data;
  const editor = useOrderEditor(order, route.params.wanted);
  const { shown, locks, isApplied } = editor;
  const { checkDraft, ...wishesForm } = useWishesCheck(editor.wishesProblem, sheet);
  const isClosed = Boolean(locks.order);
  const losesChanges = isClosed && editor.hasChanges && order.status === 'completed';

  useEffect(() => {
    if (!isFocused || !(isApplied || isClosed)) return;
    if (isApplied) showToast(t('edit.updated'));
    else if (losesChanges) showToast(t('errors.order_closed'), 'danger');
    navigation.goBack();
  }, [isFocused, isApplied, isClosed, losesChanges, navigation]);

  return (
    <MapSheet
      ref={sheet}
      renderMap={(frame) => <EditMap {...frame} order={order} shown={shown} next={editor.next} />}
      top={<MapTopBar />}
      more={
        <>
          <WishesForm
            wishes={shown.wishes}
            locks={locks}
            onChange={editor.changeWishes}
            {...wishesForm}
          />
          <MissingEquipment order={order} locks={locks} shown={shown} />
          <FareControl editor={editor} onFocus={wishesForm.onFocus} />
        </>
      }
      footer={<EditFooter order={order} editor={editor} checkDraft={checkDraft} />}
    >
      <SheetTitle order={order} />
      <RouteEditor
        pickup={<LockedPickup order={order} />}
        stops={shown.stops}
        destination={shown.destination}
        lockedStops={locks.lockedStops}
        pickPlace={(request) => askForPlace(navigation, request)}
        onChange={editor.changePlaces}
      />
      <ChipRow>
        <WishesChip wishes={shown.wishes} onPress={() => sheet.current.reveal()} />
        <Chip
          icon={locks.raiseFare ? 'lock-closed-outline' : 'pricetag-outline'}
          title={t('edit.changeFare')}
          onPress={() => sheet.current.reveal('end')}
        />
      </ChipRow>
      <LeaveGuard when={editor.hasChanges && !isApplied && !isClosed} />
    </MapSheet>
  );
}

function SheetTitle({ order }) {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="section" style={styles.heading}>
        {t('edit.title')}
      </AppText>
      <Badge title={`${tariffName(order.tariff)} · ${t(`status.${order.status}`)}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  heading: { flexGrow: 1 },
});
