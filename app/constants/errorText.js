import { formatMoney } from './format';
import { t } from './i18n';

/** Words an API error, or a refusal from rules/, for the rider. */
export function describeError({ code, field, wish, min, max, fare, retryAfterS }) {
  const subject = (wish ?? field)?.split('.').at(-1);
  const money = (amount) => amount != null && formatMoney(amount);
  return t([`errors.${code}_${subject}`, `errors.${code}`, 'errors.unknown'], {
    min: money(min),
    max: money(max),
    fare: money(fare),
    seconds: retryAfterS,
  });
}
