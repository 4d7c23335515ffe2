import { useRecentChoices } from '../../../services/places.service';
import { useDraftStore } from '../../../stores/draft.store';

/** The draft, with whatever the rider has not chosen taken from their last order. */
export default function useDraft() {
  const draft = useDraftStore();
  const { lastOrder, entrances = {} } = useRecentChoices().data ?? {};
  const { pickup } = draft;
  const lastEntrance =
    pickup && Object.hasOwn(entrances, pickup.label) ? entrances[pickup.label] : null;
  return {
    ...draft,
    pickup: pickup && {
      ...pickup,
      entrance: pickup.entrance ?? lastEntrance ?? pickup.guessedEntrance,
    },
    tariff: draft.tariff ?? lastOrder?.tariff ?? 'economy',
    paymentMethod: draft.paymentMethod ?? lastOrder?.paymentMethod ?? 'cash',
  };
}
