import { createReverse } from './reverse.js';
import { createSearch } from './search/search.js';

export { buildAddresses } from './build/buildAddresses.js';

export const openAddresses = (data, town) => ({
  search: createSearch(data, town),
  reverse: createReverse(data.pickups, town),
});
