export const TOWN_NAME = 'Светлоярск';

const words = (text) => text.trim().split(/\s+/);

const AVENUES = words('Ленина Мира Победы Гагарина Строителей Космонавтов Труда Энтузиастов');

const HONOURED = words(`
  Пушкина Некрасова Гоголя Чехова Лермонтова Толстого Горького Тургенева Ломоносова Кирова
  Маяковского Есенина Чайковского Суворова Кутузова Чкалова Герцена Белинского Менделеева Глинки
  Репина Крылова Достоевского Островского Жуковского Мичурина Попова Пирогова Королёва Нахимова
  Свободы Дружбы Декабристов Металлистов Речников Текстильщиков Геологов Связистов Лётчиков`);

const DESCRIPTIVE = words(`
  Советская Садовая Октябрьская Московская Первомайская Школьная Театральная Почтовая Торговая
  Троицкая Никольская Кузнечная Гончарная Соборная Пионерская Рабочая Парковая Спортивная Заводская
  Вокзальная Молодёжная Юбилейная Комсомольская Кооперативная Красная Ямская Пушкарская Ильинская
  Покровская Казанская Тверская Новгородская Смоленская Ярославская Калужская Рижская Уральская
  Сибирская Волжская Невская Северная Южная Западная Восточная Солнечная Зелёная Лесная Полевая
  Луговая Озёрная Берёзовая Сосновая Липовая Кленовая Рябиновая Вишнёвая Яблоневая Сиреневая
  Цветочная Тихая Светлая Дачная Нагорная Песчаная Каменная Родниковая Мельничная Пекарская
  Столярная Кирпичная Фабричная Слободская Посадская Огородная Ягодная Земляничная Ольховая Еловая
  Кедровая Тополиная Майская Звёздная Радужная Снежная Степная Дорожная Окраинная`);

const masculine = (adjective) =>
  /^(Ямск|Тверск|Слободск|Заводск|Лесн|Полев|Лугов|Степн)ая$/.test(adjective)
    ? adjective.replace(/ая$/, 'ой')
    : adjective.replace(/кая$/, 'кий').replace(/хая$/, 'хий').replace(/ая$/, 'ый');

/** Gives each name once, and then again with an ordinal: «2-я Садовая улица». */
function namesFrom(list, ordinalEnding) {
  let given = 0;
  return () => {
    const round = Math.floor(given / list.length) + 1;
    const name = list[given++ % list.length];
    return round === 1 ? name : `${round}-${ordinalEnding} ${name}`;
  };
}

/** Sources of street names by kind, the most familiar first. */
export function createNames() {
  const lanes = DESCRIPTIVE.toReversed().map(masculine);
  const streets = DESCRIPTIVE.flatMap((adjective, n) => [
    `${adjective} улица`,
    ...(HONOURED[n] ? [`улица ${HONOURED[n]}`] : []),
  ]);
  return {
    avenue: namesFrom(
      [...AVENUES.map((name) => `проспект ${name}`), ...lanes.map((name) => `${name} проспект`)],
      'й',
    ),
    embankment: namesFrom(
      DESCRIPTIVE.slice(9).map((name) => `${name} набережная`),
      'я',
    ),
    street: namesFrom(streets, 'я'),
    lane: namesFrom(
      ['переулок', 'проезд'].flatMap((kind) => lanes.map((name) => `${name} ${kind}`)),
      'й',
    ),
    bridge: namesFrom(
      DESCRIPTIVE.slice(9).map((name) => `${masculine(name)} мост`),
      'й',
    ),
    park: namesFrom(['Городской парк', ...lanes.slice(10).map((name) => `${name} сквер`)], 'й'),
  };
}
