import { eraseAccount } from '../accounts/deletion.js';
import { sendCode } from '../accounts/signInCodes.js';
import { forwardToDispatch } from '../dispatch/outgoing.js';
import { endOverdueSearch } from '../orders/changeOrder.js';
import { forgetCardAtProvider } from '../payments/cards.js';
import { collectCharge } from '../payments/charges.js';
import { pruneExpired } from './prune.js';

export const JOB_HANDLERS = {
  'sms.send': sendCode,
  'order.updated': forwardToDispatch,
  'chat.message': forwardToDispatch,
  'search.timeout': endOverdueSearch,
  'charge.create': collectCharge,
  'card.delete': forgetCardAtProvider,
  'account.erase': eraseAccount,
  prune: pruneExpired,
};
