/** A spot as callers see it. */
export const toPlace = ({ label, detail, lat, lon }, kind) => ({ label, detail, lat, lon, kind });
