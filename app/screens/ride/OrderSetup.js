import { useEffect, useRef, useState } from 'react';

import { checkWishes } from '../../../rules/wishes.js';
import Chip from '../../components/Chip';
import FareStepper from '../../components/FareStepper';
import MapSheet from '../../components/MapSheet';
import RouteEditor from '../../components/RouteEditor';
import TariffCarousel from '../../components/TariffCarousel';
import { formatRoute } from '../../constants/format';
import { t } from '../../constants/i18n';
import { routeKeyOf, useQuote } from '../../services/ordering.service';
import { useTown } from '../../services/town.service';
import { changeDraft } from '../../stores/draft.store';
import { askForPlace } from '../../stores/placeRequest.store';
import FareDialog from './parts/FareDialog';
import MapTopBar from './parts/MapTopBar';
import PickupPoint from './parts/PickupPoint';
import { priceDraft } from './setup/priceDraft';
import RideMap, { routeView } from './parts/RideMap';
import SetupChips from './setup/SetupChips';
import SetupExtras from './setup/SetupExtras';
import SetupFooter from './setup/SetupFooter';
import useDraft from './parts/useDraft';
import usePayment from './setup/usePayment';
import useWishesCheck from './parts/useWishesCheck';

function RouteChip({ priced, bonuses }) {
  const [isOpen, setOpen] = useState(false);
  const title = formatRoute(priced);
  return (
    <>
      <Chip
        icon="information-circle-outline"
        title={title}
        label={`${t('fare.details')}: ${title}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FareDialog priced={priced} bonuses={bonuses} onClose={() => setOpen(false)} />}
    </>
  );
}

export default function OrderSetup({ navigation }) {
  const sheet = useRef(null);
  const draft = useDraft();
  const town = useTown().data;
  const quote = useQuote(draft);
  const priced = quote.data && town && priceDraft(draft, quote.data, town.tariffs);
  const payment = usePayment(draft, priced?.fare);
  const { checkDraft, ...wishesForm } = useWishesCheck(
    checkWishes(draft.wishes, payment.method),
    sheet,
  );

  // Leaving gives up the trip, but keeps the wishes for the next destination.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => changeDraft({ destination: null, stops: [] })),
    [navigation],
  );

  function chooseTariff(tariff) {
    changeDraft({ tariff });
    // The stepper needs the room on a small phone.
    if (tariff === 'auction') sheet.current.raise();
  }

  const offer = (price) =>
    changeDraft({ offer: { gap: price - priced.estimate, routeKey: routeKeyOf(draft) } });

  return (
    <MapSheet
      ref={sheet}
      renderMap={(frame) => <RideMap {...frame} {...routeView({ ...draft, path: priced?.path })} />}
      top={
        <MapTopBar>
          {priced && <RouteChip priced={priced} bonuses={draft.cars === 1 && payment.bonuses} />}
        </MapTopBar>
      }
      more={
        <SetupExtras
          draft={draft}
          paymentMethod={payment.method}
          checkDraft={checkDraft}
          {...wishesForm}
        />
      }
      footer={
        <SetupFooter
          draft={draft}
          quote={quote}
          priced={priced}
          payment={payment}
          checkDraft={checkDraft}
        />
      }
    >
      <RouteEditor
        pickup={<PickupPoint pickup={draft.pickup} />}
        stops={draft.stops}
        destination={draft.destination}
        pickPlace={(request) => askForPlace(navigation, request)}
        onChange={changeDraft}
      />
      {town && (
        <TariffCarousel
          tariffs={town.tariffs}
          prices={priced?.prices}
          value={draft.tariff}
          onChange={chooseTariff}
        />
      )}
      {draft.tariff === 'auction' && priced && (
        <FareStepper
          {...priced.bounds}
          value={priced.fare}
          estimate={priced.estimate}
          problem={priced.offerProblem}
          onChange={offer}
          onFocus={wishesForm.onFocus}
        />
      )}
      <SetupChips draft={draft} payment={payment} onMore={(part) => sheet.current.reveal(part)} />
    </MapSheet>
  );
}
