/** A spot as callers see it. */
export const toPlace = ({ label, detail, lat, lon }, kind) => ({ label, detail, lat, lon, kind });

export const joinDetail = (...parts) => parts.filter(Boolean).join(' · ');
