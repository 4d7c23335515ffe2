// Houses of the generated town: what a rider types, and the label that the app shows.

export const HOME = { typed: 'Белинского 29', label: 'улица Белинского, 29' };
export const NEAR = { typed: 'Чехова 3', label: 'улица Чехова, 3' };
export const WORK = { typed: 'Некрасова 5', label: 'улица Некрасова, 5' };
export const FAR = { typed: 'Садовая 12', label: 'Садовая улица, 12' };
export const SHOP = { typed: 'Лермонтова 4', label: 'улица Лермонтова, 4' };

export const ANOTHER_TOWN = { lat: 55.75, lon: 37.62 };
