// Named places. `near` is east and north of the centre, in the town's radii; `size` is in metres.
const landmark = (name, near, size, tags, use) => ({ near, size, use, tags: { name, ...tags } });

export const LANDMARKS = [
  landmark(
    'Железнодорожный вокзал',
    [0.55, 0.27],
    [60, 22],
    { building: 'train_station', railway: 'station' },
    'works',
  ),
  landmark('Хлебозавод', [0.72, -0.35], [56, 44], { man_made: 'works' }, 'works'),
  landmark('Автовокзал', [0.42, 0.24], [56, 26], { amenity: 'bus_station' }),
  landmark('Городская больница', [-0.55, 0.42], [96, 34], { amenity: 'hospital' }),
  landmark('Детская поликлиника', [0.3, 0.6], [58, 22], { amenity: 'clinic' }),
  landmark('Центральный рынок', [0.28, 0.02], [78, 52], { amenity: 'marketplace' }),
  landmark('Администрация города', [0.14, 0.14], [62, 24], { amenity: 'townhall' }),
  landmark('Драматический театр', [0.1, 0.28], [48, 40], { amenity: 'theatre' }),
  landmark('Краеведческий музей', [-0.12, -0.15], [44, 22], { tourism: 'museum' }),
  landmark('Троицкий собор', [-0.08, 0.12], [34, 30], { amenity: 'place_of_worship' }),
  landmark('Гостиница «Речная»', [0.16, -0.06], [54, 22], { tourism: 'hotel' }),
  landmark('Кинотеатр «Октябрь»', [-0.3, 0.05], [44, 34], { amenity: 'cinema' }),
  landmark('Торговый центр «Заречье»', [-0.62, -0.2], [96, 62], { shop: 'mall' }),
  landmark('Университет', [0.2, -0.58], [92, 30], { amenity: 'university' }),
  landmark('Ледовый дворец', [-0.2, -0.62], [80, 54], { leisure: 'sports_centre' }),
  landmark('Главпочтамт', [0.26, 0.2], [40, 20], { amenity: 'post_office' }),
];

const NUMBERED = [
  { name: 'Школа', size: [68, 26], amenity: 'school' },
  { name: 'Детский сад', size: [42, 20], amenity: 'kindergarten' },
];

/** Schools and kindergartens, of which a larger town has more. */
export function numberedLandmark(index) {
  const { name, size, amenity } = NUMBERED[index % NUMBERED.length];
  return { size, tags: { name: `${name} № ${Math.floor(index / NUMBERED.length) + 1}`, amenity } };
}

/** What a ground floor may hold. */
export const SHOPS = [
  { name: 'Аптека', amenity: 'pharmacy' },
  { name: 'Продукты', shop: 'convenience' },
  { name: 'Универсам', shop: 'supermarket' },
  { name: 'Пекарня', shop: 'bakery' },
  { name: 'Цветы', shop: 'florist' },
  { name: 'Кафе «Самовар»', amenity: 'cafe' },
  { name: 'Столовая', amenity: 'fast_food' },
];
