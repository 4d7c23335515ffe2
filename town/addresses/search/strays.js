// What it costs a result to leave a typed word unexplained: next to nothing for «пожалуйста», much
// for a word that may be the street's name.
import { hasAnyRole, hasRole } from '../text/lexicon.js';
import { isLetter, isWord, runsOn } from '../text/tokens.js';
import { COST } from './costs.js';
import { isPostcode } from './doorDetails.js';

const NOISE_ROLES =
  'filler preposition landmark town house plot settlementType region republic'.split(' ');
const MARKER_ROLES = ['entrance', 'flat', 'block', 'building', 'letter', 'slash'];
const GLUED_ROLES = ['plot', 'town', 'streetType', 'region'];
const PATRONYMIC = /(вича|ьича|вны)$/;

/** «Псковская обл.», «Республика Коми» or, as official addresses have it, «обл. Псковская,». */
export function isRegionName(tokens, index) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!isWord(token) || token.term) return false;
  const isUnfinishedMarker =
    index === tokens.length - 2 && isWord(next) && 'область'.startsWith(next.text);
  if (runsOn(next) && (isUnfinishedMarker || hasAnyRole(next, ['region', 'republic']))) return true;
  if (!runsOn(token)) return false;
  return (
    hasRole(previous, 'republic') ||
    (hasRole(previous, 'region') && !runsOn(previous) && next?.gap === ',')
  );
}

/** It is the house's letter, except in «41 г. Псков» and in «41 к» on the way to «41 к2». */
function letterAfterNumberCost(letter, next) {
  if (!next && letter.gap === ' ' && hasAnyRole(letter, MARKER_ROLES)) return COST.strayMarker;
  const beginsPhrase = hasAnyRole(letter, NOISE_ROLES) && isWord(next) && runsOn(next);
  return beginsPhrase ? COST.strayNoise : COST.strayLetter;
}

export function strayCost(tokens, index, vocabulary) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token.isNumber) return isPostcode(token) ? COST.strayFlat : COST.strayNumber;
  if (isLetter(token) && previous?.isNumber && runsOn(token))
    return letterAfterNumberCost(token, next);
  // Almost any misspelt word can be cut into a name and some prepositions.
  if (token.isPiece && !hasRole(token, 'house')) {
    return hasAnyRole(token, GLUED_ROLES) ? COST.strayType : COST.strayPiece;
  }
  if (hasAnyRole(token, NOISE_ROLES)) return COST.strayNoise;

  const followsNumber = tokens.slice(0, index).some(({ isNumber }) => isNumber);
  const isMarker = followsNumber && hasAnyRole(token, MARKER_ROLES);
  if (hasRole(token, 'streetType') && !isMarker) return COST.strayType;
  const opensNextPart = followsNumber && !next && (!isWord(previous) || !runsOn(token));
  if (opensNextPart && vocabulary.beginsTerm(token.text)) return COST.strayUnfinished;
  if (isMarker) return COST.strayMarker;

  if (isLetter(token)) return isLetter(previous) ? COST.initial : COST.strayName;
  if (PATRONYMIC.test(token.text) && hasRole(previous, 'title')) return COST.initial;
  return hasRole(token, 'title') ? COST.strayName : COST.strayWord;
}
