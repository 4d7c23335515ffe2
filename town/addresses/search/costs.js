// Results are ranked by cost: the sum of everything that had to be assumed to read the query as that
// result. `missingNumber` is the watershed. Whatever could lead to a different street costs more, so a
// house that the typed street lacks is never replaced by one on a street with a similar name.
export const COST = {
  missingNumber: 0.7,
  outOfTown: 0.15,
  verbatim: -0.15,
  otherName: 0.14,

  // A typed word against a word of the data.
  transliterated: 0.05,
  unfinished: 0.3,
  shortened: 0.4,
  initial: 0.1,
  inflected: 0.3,
  byEar: 0.76,
  otherGender: 0.78,
  slip: 0.8,
  typo: 0.88,
  secondTypo: 0.45,
  besideExactName: 0.45,
  shareOnType: 0.25,

  // Words of a name that were not typed.
  skippedLeading: 0.1,
  skippedQualifier: 0.75,
  skippedKey: 0.8,
  skippedPart: 0.1,
  skippedPartsAtMost: 0.35,
  surroundings: 0.08,
  wholeName: 0.125,
  kindOnly: 0.12,
  kindInName: 0.04,
  numberOnly: 0.2,
  skippedSettlementType: 0.2,
  outOfOrder: 0.01,
  misplacedNumber: 0.75,
  detachedNumber: 1,
  bareOrdinal: 0.06,

  // Typed words that the result does not explain.
  strayNoise: 0.01,
  strayUnfinished: 0.05,
  strayFlat: 0.25,
  strayMarker: 0.3,
  strayName: 0.75,
  strayType: 0.9,
  strayLetter: 1,
  strayNumber: 1.3,
  strayWord: 2,
  strayPiece: 10,

  // House numbers.
  numberAwayFromName: 0.04,
  looseSeparator: 0.1,
  shortNumber: 0.2,
  otherSeparator: 0.3,
  ordinalHouse: 0.5,
  secondStreet: 0.01,
  missingRange: 0.3,

  // Other readings of the query.
  reread: 0.02,
  respaced: 0.25,
  misspeltTerm: 0.4,

  // What follows the best result, and how far behind it a result may be.
  nearbyNumber: 0.01,
  houseOfStreet: 0.4,
  longerNumber: 0.45,
  worstBehindBest: 1.1,
  missingBehindBest: 0.85,
};
