// Who may drive where, as it applies to a taxi. `psv` is not read: in Russia it marks exemptions
// for buses on a route, which a taxi does not share.

/** From the most specific to the most general; the first that is tagged decides. */
export const TAXI_MODES = ['taxi', 'motorcar', 'motor_vehicle', 'vehicle'];

const ACCESS_BY_VALUE = {
  open: ['yes', 'permissive', 'designated', 'official', 'public'],
  local: ['destination', 'customers', 'delivery', 'residents', 'discouraged'],
  closed: [
    ...['no', 'private', 'permit', 'restricted', 'official_use', 'military', 'emergency'],
    ...['agricultural', 'forestry', 'psv', 'bus'],
  ],
};

const GATES = new Set([
  ...['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'hampshire_gate', 'bump_gate'],
  ...['sally_port', 'toll_booth', 'border_control', 'checkpoint', 'spikes'],
]);
const OPENINGS = new Set(['no', 'entrance', 'arch', 'kerb', 'cattle_grid', 'height_restrictor']);

export const valuesOf = (text = '') => text.split(';').map((value) => value.trim());

/** 'open', 'local' (only to reach a place there), 'closed', or undefined if the tags don't say. */
export function accessOf(tags, suffix = '') {
  for (const mode of [...TAXI_MODES, 'access']) {
    const text = tags[mode + suffix];
    if (text === undefined) continue;
    const values = valuesOf(text);
    for (const [access, known] of Object.entries(ACCESS_BY_VALUE)) {
      if (values.some((value) => known.includes(value))) return access;
    }
  }
  return undefined;
}

/** What a node does to a car: 'wall', 'gate' (it opens, after a wait), or undefined. */
export function obstacleOf(tags) {
  if (tags.barrier === undefined) return undefined;
  const access = accessOf(tags);
  if (access === 'closed' || tags.locked === 'yes') return 'wall';
  if (OPENINGS.has(tags.barrier)) return undefined;
  return access || GATES.has(tags.barrier) ? 'gate' : 'wall';
}
