import { useNavigation } from '@react-navigation/native';

import { usesCard } from '../../../rules/payment.js';
import { checkWishes, draftLocks } from '../../../rules/wishes.js';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Loaded from '../../components/Loaded';
import Panel from '../../components/Panel';
import PaymentChoice from '../../components/PaymentChoice';
import RouteEditor from '../../components/RouteEditor';
import RoutePoint from '../../components/RoutePoint';
import TariffCarousel from '../../components/TariffCarousel';
import TemplateNameField from '../../components/TemplateNameField';
import WishesForm from '../../components/WishesForm';
import { formatAddress } from '../../constants/format';
import { t } from '../../constants/i18n';
import { useRider } from '../../services/rider.service';
import { useTown } from '../../services/town.service';
import { askForPlace } from '../../stores/placeRequest.store';

// A template keeps the method and not a card, so it still works after the card is replaced.
const ANY_CARD = 'default';

function PickupPoint({ pickup, pickPlace, onChange }) {
  const title = pickup ? formatAddress(pickup) : t('templates.anyPickup');
  return (
    <RoutePoint
      kind="pickup"
      title={title}
      label={t('route.pickupLabel', { title })}
      onPress={() => pickPlace({ role: 'pickup', current: pickup, onPicked: onChange })}
    >
      {pickup && (
        <IconButton
          icon="close"
          tone="hint"
          label={t('templates.dropPickup')}
          onPress={() => onChange(null)}
        />
      )}
    </RoutePoint>
  );
}

const Heading = ({ children }) => (
  <AppText role="heading" variant="section">
    {children}
  </AppText>
);

/** `onChange` gets the changed fields. Problems are shown once `isChecked`. */
export default function TemplateFields({ template, isChecked, onChange }) {
  const navigation = useNavigation();
  const town = useTown();
  const balance = useRider().data?.bonusBalance ?? 0;
  const { wishes, paymentMethod } = template;
  const byCard = usesCard(paymentMethod);
  const pickPlace = (request) => askForPlace(navigation, request);

  return (
    <>
      <TemplateNameField
        value={template.name}
        isChecked={isChecked}
        onChangeText={(name) => onChange({ name })}
      />
      <Panel flush>
        <RouteEditor
          pickup={
            <PickupPoint
              pickup={template.pickup}
              pickPlace={pickPlace}
              onChange={(pickup) => onChange({ pickup })}
            />
          }
          stops={template.stops}
          destination={template.destination}
          pickPlace={pickPlace}
          onChange={onChange}
        />
      </Panel>
      <Loaded query={town}>
        {({ tariffs }) => (
          <TariffCarousel
            tariffs={tariffs}
            value={template.tariff}
            onChange={(tariff) => onChange({ tariff })}
          />
        )}
      </Loaded>
      <Heading>{t('wishes.title')}</Heading>
      <WishesForm
        wishes={wishes}
        locks={draftLocks(wishes, paymentMethod)}
        problem={isChecked ? checkWishes(wishes, paymentMethod) : null}
        onChange={(change) => onChange({ wishes: { ...wishes, ...change } })}
      />
      <Heading>{t('payment.title')}</Heading>
      <PaymentChoice
        method={paymentMethod}
        cardId={ANY_CARD}
        cards={
          town.data?.cards || byCard ? [{ id: ANY_CARD, title: t('templates.defaultCard') }] : []
        }
        balance={balance}
        onChange={(choice) => onChange({ paymentMethod: choice.paymentMethod })}
      />
    </>
  );
}
