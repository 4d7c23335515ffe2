// The kinds of named place. A row holds: the tags; the kind as `detail` shows it; how well known such
// places are, from 1 to 5; the everyday words for it; and after «+», words said only beside those.
// The first row that fits wins.
const KINDS = `
aeroway=aerodrome,terminal | аэропорт | 5 | аэропорт аэродром аэровокзал airport
station=subway railway=subway_entrance | метро | 4 | метро metro subway + станция м
building=train_station railway=station | ж/д станция | 4 | вокзал станция + жд железнодорожный
railway=halt | ж/д платформа | 2 | платформа станция + жд
amenity=bus_station | автовокзал | 5 | автовокзал автостанция bus + автобусный вокзал станция
amenity=ferry_terminal | причал | 3 | причал пристань + речной вокзал
amenity=hospital healthcare=hospital | больница | 4 | больница госпиталь
amenity=clinic,doctors | поликлиника | 3 | поликлиника клиника медцентр clinic + медицинский центр
amenity=dentist | стоматология | 2 | стоматология стоматолог dentist + зубной
amenity=pharmacy | аптека | 2 | аптека pharmacy
amenity=veterinary | ветклиника | 2 | ветклиника ветеринарная ветлечебница + клиника
amenity=school | школа | 3 | школа сош school + средняя
amenity=kindergarten | детский сад | 2 | садик детсад сад дс kindergarten + детский
amenity=university | вуз | 4 | университет универ институт вуз university
amenity=college | колледж | 3 | колледж техникум училище college
amenity=marketplace | рынок | 4 | рынок базар market
shop=mall | торговый центр | 4 | тц трц трк тк торговый mall + центр комплекс shopping
shop=supermarket,department_store | супермаркет | 3 | супермаркет гипермаркет магазин универмаг supermarket
shop=convenience | продукты | 2 | продукты магазин
shop=outpost amenity=parcel_locker | пункт выдачи | 1 | пвз + пункт выдачи
shop=hairdresser,beauty | салон красоты | 1 | парикмахерская салон + красоты
shop=car_repair,tyres | автосервис | 1 | автосервис сто шиномонтаж
amenity=theatre | театр | 4 | театр theatre theater
amenity=cinema | кинотеатр | 4 | кинотеатр кино cinema
amenity=community_centre,arts_centre | дом культуры | 3 | дк + дом дворец культуры
amenity=library | библиотека | 2 | библиотека library
tourism=museum,gallery | музей | 3 | музей museum
tourism=hotel,hostel,guest_house,motel | гостиница | 3 | гостиница отель хостел hotel
amenity=restaurant | ресторан | 2 | ресторан кафе restaurant
amenity=cafe,fast_food | кафе | 2 | кафе кофейня ресторан cafe
amenity=bar,pub,nightclub | бар | 2 | бар паб клуб
amenity=bank | банк | 2 | банк bank
amenity=atm | банкомат | 1 | банкомат atm
amenity=post_office | почта | 2 | почта post + почтовое отделение
amenity=police | полиция | 2 | полиция милиция police + отдел отделение
amenity=townhall | администрация | 3 | администрация мэрия
amenity=courthouse | суд | 2 | суд
amenity=fuel | АЗС | 2 | азс заправка
amenity=car_wash | автомойка | 1 | автомойка мойка
amenity=monastery | монастырь | 3 | монастырь monastery
amenity=place_of_worship | храм | 2 | храм церковь church
amenity=public_bath leisure=sauna | баня | 2 | баня сауна
landuse=cemetery amenity=grave_yard | кладбище | 3 | кладбище cemetery
leisure=stadium | стадион | 4 | стадион stadium
leisure=swimming_pool,water_park sport=swimming | бассейн | 3 | бассейн
leisure=sports_centre,fitness_centre,ice_rink | спорткомплекс | 2 | спорткомплекс спортзал фитнес фок
leisure=park,garden | парк | 3 | парк сквер park
natural=beach leisure=beach_resort | пляж | 3 | пляж beach
historic=memorial,monument | памятник | 2 | памятник monument
tourism=attraction,zoo,theme_park historic=castle | достопримечательность | 3 |
highway=bus_stop railway=tram_stop | остановка | 1 | + остановка ост
man_made=bridge | мост | 2 | мост bridge
landuse=garages | гаражи | 1 | гаражи гск
landuse=industrial man_made=works | предприятие | 2 | + завод
office=government | учреждение | 2 |
shop=* | магазин | 1 | + магазин
office=* craft=* amenity=* healthcare=* | организация | 1 |
tourism=* historic=* leisure=* | место | 1 |
building=* landuse=commercial,retail | здание | 1 |`;

const wordsIn = (text = '') => text.split(' ').filter(Boolean);

const kinds = KINDS.trim()
  .split('\n')
  .map((row) => {
    const [tags, title, fame, everyday] = row.split('|').map((cell) => cell.trim());
    const [words, extraWords] = everyday.split('+');
    const tests = wordsIn(tags).map((test) => test.split(/[=,]/));
    return {
      tests,
      title,
      fame: Number(fame),
      words: wordsIn(words),
      extraWords: wordsIn(extraWords),
    };
  });

const passes = (tags, test) =>
  test[0] in tags && (test[1] === '*' || test.includes(tags[test[0]], 1));

export const kindOf = (tags) => kinds.find(({ tests }) => tests.some((test) => passes(tags, test)));

const GOODS_STATION = /товарн|сортиров|грузов/i;
const MAIN_STATION = /пасс|главн|вокзал/i;

/** Tells the town's own station or hospital from the lesser ones of its kind. */
export function fameOf(tags, kind, townName) {
  let fame = kind.fame;
  if (tags.wikidata || tags.wikipedia) fame += 0.5;
  if (kind.words.includes('вокзал')) {
    if (tags.name?.startsWith(townName)) fame += tags.name === townName ? 1 : 0.25;
    if (MAIN_STATION.test(tags.name) || tags.building === 'train_station') fame += 1;
    if (GOODS_STATION.test(tags.name)) fame -= 2;
  } else if (kind.fame >= 4 && /городск|центральн|областн/i.test(tags.name)) fame += 0.25;
  return fame;
}
