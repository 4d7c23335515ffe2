import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { t } from '../../constants/i18n';
import TownMap from '../../platform/map/TownMap';
import { usePlaceAt } from '../../services/places.service';
import { useTown } from '../../services/town.service';

/** Where a pin in the chat points. */
export default function ChatPin({ route: { params: point } }) {
  const town = useTown().data;
  const place = usePlaceAt(point).data;
  const coordinates = `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
  const isNamed = place && place.kind !== 'point';

  return (
    <Screen
      title={t('chat.pin')}
      scrolls={false}
      footer={
        <Row
          icon="location"
          title={isNamed ? place.label : coordinates}
          detail={isNamed && coordinates}
        />
      }
    >
      <TownMap
        town={town}
        focus={[point]}
        markers={[{ key: 'pin', kind: 'pin', ...point }]}
        credit={t('common.mapCredit')}
        accessibilityLabel={t('common.map')}
      />
    </Screen>
  );
}
