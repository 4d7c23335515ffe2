import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { at, spotOf, squareTown } from '../testing/sketch.js';
import { drawStreets, openSmallTown } from './testing/smallTown.js';

// The town reaches 3 km from the origin, and its search box 5 km.
const town = { ...squareTown(3000), bbox: squareTown(5000).bbox };

const { search } = await openSmallTown((sketch) => {
  drawStreets(sketch, {
    'Советская улица': '1; 3; 4А; 5; 7; 8; 10; 12; 20 к1; 31/2; 33/1; 33/2; 41; 43',
    'улица Советской Армии': '6; 9',
    'Совхозный переулок': '1',
    'Невская улица': '1',
    'Венская улица': '7',
    'Невский проспект': '7',
    'улица Александра Невского': '7',
    '2-я Невская улица': '7',
    'Парковая улица': '1',
  });
  sketch.node([-2500, 2500], { place: 'suburb', name: 'Заречье' });
  sketch.node([2500, 2500], { place: 'suburb', name: 'Кресты' });
  sketch.street('Садовая улица', [-2500, 2400], ['1']);
  sketch.street('Садовая улица', [2500, 2400], ['1']);
  sketch.node([4000, 2500], { place: 'village', name: 'Родина' });
  sketch.street('Садовая улица', [4000, 2400], ['1', '2']);
  sketch.node([-4000, -4000], { place: 'hamlet', name: 'Лухново' });
  sketch.house([-4000, -4050], null, '3', { 'addr:place': 'Лухново' });
  sketch.house([-4040, -4050], null, '5');
  sketch.street('Дальняя улица', [7000, 0], ['1']);

  sketch.house([-1000, 0], 'улица Гоголя', '27/39', { 'addr:street2': 'улица Труда' });
  sketch.house([-1000, 200], 'улица Гоголя', '29', {
    'addr:street2': 'Вокзальная улица',
    'addr:housenumber2': '38',
  });
  sketch.node([-1008, -8], { entrance: 'staircase', ref: '2' });
  const related = sketch.house([-1500, 0], null, '9');
  sketch.relation([{ ...related, role: 'house' }], {
    type: 'associatedStreet',
    name: 'улица Труда',
  });
  sketch.way(
    [
      [-2000, 500],
      [-1800, 500],
    ],
    { highway: 'residential', name: 'улица Мира', old_name: 'Сталинская улица' },
  );
  sketch.house([-1900, 520], 'улица Мира', '2');

  sketch.node([1000, 1000], { railway: 'station', name: 'Тестов-Товарный' });
  sketch.node([2000, -2000], { railway: 'station', name: 'Тестов-Пассажирский' });
  sketch.node([1500, 0], { amenity: 'bus_station', name: 'Автовокзал' });
  sketch.node([1500, 200], {
    amenity: 'hospital',
    name: 'Городская больница',
    alt_name: 'Семашко',
  });
  sketch.node([1500, 400], { amenity: 'marketplace', name: 'Фавор' });
  sketch.node([1500, 600], { amenity: 'school', name: 'МАОУ «СОШ №12»' });
  sketch.node([1500, 800], { amenity: 'school', name: 'Школа № 1' });
  sketch.node([1500, 1000], { amenity: 'theatre', name: 'Театр драмы имени А.С. Пушкина' });
  sketch.node([1500, 1200], { shop: 'mall', name: 'Fjord Plaza' });
  sketch.node([1500, 1400], { shop: 'toys', name: 'Парковая комната' });
  sketch.node([1500, 1600], { amenity: 'post_office', name: 'Тестов 180007' });
  sketch.node([1500, 1800], { amenity: 'bank', name: 'МТС Банк' });
  sketch.node([1500, 2000], { shop: 'mobile_phone', name: 'МТС' });
  sketch.node([40, -1975], { shop: 'supermarket', name: 'Пятёрочка' });
  sketch.node([-1900, 520], { shop: 'supermarket', name: 'Пятёрочка' });
}, town);

const labels = (query, options) => search(query, options).map(({ label }) => label);
const first = (query, options) => search(query, options)[0];

describe('while typing', () => {
  test('a few letters list streets, the largest first, before any house', () => {
    assert.deepEqual(labels('сов').slice(0, 3).sort(), [
      'Советская улица',
      'Совхозный переулок',
      'улица Советской Армии',
    ]);
    assert.equal(first('сов').label, 'Советская улица');
    assert.equal(first('Тестов, ул. Со').label, 'Советская улица');
  });

  test('a bare street is followed by its houses', () => {
    assert.deepEqual(labels('Советская улица', { limit: 3 }), [
      'Советская улица',
      'Советская улица, 1',
      'Советская улица, 3',
    ]);
    assert.equal(first('Советская').kind, 'street');
  });

  test('a number is followed by those that continue it', () => {
    assert.deepEqual(labels('Советская улица 1', { limit: 3 }), [
      'Советская улица, 1',
      'Советская улица, 10',
      'Советская улица, 12',
    ]);
  });

  test('the house stays first while the rest of the address is typed', () => {
    const whole = 'Советская улица, 41, подъезд 2, квартира 15, Тестов';
    for (let length = 'Советская улица, 41'.length; length <= whole.length; length++) {
      const query = whole.slice(0, length);
      assert.deepEqual([query, first(query).label], [query, 'Советская улица, 41']);
    }
  });

  test('nothing is offered for what the town lacks', () => {
    for (const query of ['', '  ', '?!', 'абракадабра 5', 'Дальняя 1', 'constructor', '🚕']) {
      assert.deepEqual([query, labels(query)], [query, []]);
    }
  });
});

describe('a number that the data lacks', () => {
  test('gives the street with the typed number, then the nearest numbers', () => {
    const [street, ...houses] = search('Советская 9 подъезд 2');
    assert.deepEqual(
      [street.label, street.kind, street.typedNumber, street.entrance],
      ['Советская улица', 'street', '9', '2'],
    );
    assert.deepEqual(
      houses.slice(0, 3).map(({ label }) => label),
      ['Советская улица, 7', 'Советская улица, 8', 'Советская улица, 10'],
    );
    assert.ok(houses.every((house) => house.kind !== 'house' || !('typedNumber' in house)));
  });

  test('is not swapped for another letter, block or building', () => {
    const typed = {
      4: '4',
      '5б': '5Б',
      '5 б': '5Б',
      20: '20',
      '20 стр 1': '20 с1',
      '41 корпус 2': '41 к2',
      33: '33',
      '99-12': '99',
    };
    for (const [number, kept] of Object.entries(typed))
      assert.equal(first(`Советская ${number}`).typedNumber, kept);
  });

  test('is not taken from a street with a similar name', () => {
    for (const query of ['Невская 7', 'ул Невская 7', 'nevskaya 7']) {
      assert.deepEqual([first(query).label, first(query).typedNumber], ['Невская улица', '7']);
    }
  });

  test('is not taken from another settlement than the one named', () => {
    const { detail, typedNumber } = first('Заречье, Садовая 2');
    assert.deepEqual([detail, typedNumber], ['Тестов, Заречье', '2']);
  });
});

describe('twins', () => {
  const details = (options) =>
    search('Садовая 1', options)
      .slice(0, 3)
      .map(({ detail }) => detail);

  test('those in town come first, then the nearer, each with its own detail', () => {
    assert.deepEqual(details({ near: at(4000, 2400) }), [
      'Тестов, Кресты',
      'Тестов, Заречье',
      'Родина',
    ]);
    assert.deepEqual(details({ near: at(-2000, 2400) }), [
      'Тестов, Заречье',
      'Тестов, Кресты',
      'Родина',
    ]);
  });

  test('a settlement or a district picks its own', () => {
    assert.equal(first('д. Родина, Садовая 1').detail, 'Родина');
    assert.equal(first('Садовая 1 Заречье', { near: at(2500, 2400) }).detail, 'Тестов, Заречье');
  });
});

describe('other ways to a house', () => {
  test('a settlement stands in for a street', () => {
    assert.equal(first('деревня Лухново, дом 3').label, 'Лухново, 3');
    assert.equal(first('Лухново 5').label, 'Лухново, 5');
  });

  test('a corner house is found by either street', () => {
    for (const query of ['Гоголя 27', 'Труда 39', 'Труда 39/27', 'Труда 27/39'])
      assert.equal(first(query).label, 'улица Гоголя, 27/39');
    assert.equal(first('Вокзальная 38').label, 'Вокзальная улица, 38');
    assert.deepEqual(spotOf(first('Вокзальная 38')), spotOf(first('Гоголя 29')));
  });

  test('a street may come from a relation, or go by its old name', () => {
    assert.equal(first('Труда 9').label, 'улица Труда, 9');
    assert.equal(first('Сталинская 2').label, 'улица Мира, 2');
  });

  test('a mapped entrance moves the point to its door', () => {
    assert.deepEqual(spotOf(first('Гоголя 27/39 подъезд 2')), [-1008, -8]);
    assert.deepEqual(spotOf(first('Гоголя 27/39 подъезд 3')), [-1000, 0]);
  });

  test('pasted coordinates are named, in either order', () => {
    const { lat, lon } = at(-1003, 203);
    assert.equal(first(`${lat}0, ${lon}`).label, 'улица Гоголя, 29');
    assert.deepEqual(spotOf(first(`${lon} ${lat}`)), [-1003, 203]);
    assert.deepEqual(search('55.7558, 37.6173'), []);
  });
});

describe('named places', () => {
  const PLACES = {
    'Тестов-Пассажирский': ['вокзал', 'ж/д вокзал', 'до вокзала', 'station', 'railway station'],
    Автовокзал: ['автовокзал', 'автостанция', 'bus station'],
    'Городская больница': ['больница', 'горбольница', 'Семашко', 'hospital'],
    Фавор: ['рынок', 'базар', 'рынок Фавор', 'favor'],
    'МАОУ «СОШ №12»': ['школа 12', '12 школа', 'школа номер двенадцать'],
    'Театр драмы имени А.С. Пушкина': ['драмтеатр', 'театр Пушкина'],
    'Fjord Plaza': ['fjord', 'фьорд плаза', 'аощкв', 'тц'],
    'Парковая комната': ['парковая комната'],
    'Тестов 180007': ['почта 180007'],
    МТС: ['мтс'],
  };
  for (const [label, queries] of Object.entries(PLACES)) {
    test(label, () => {
      for (const query of queries)
        assert.deepEqual([query, first(query)?.label, first(query)?.kind], [query, label, 'place']);
    });
  }

  test('a shop of a chain is chosen by its street, or else by nearness', () => {
    const near = at(0, -2000);
    assert.equal(first('пятерочка', { near }).detail, 'Супермаркет · Советская улица, 1');
    assert.equal(first('пятерочка на Мира', { near }).detail, 'Супермаркет · улица Мира, 2');
    assert.equal(first('Пятёрочка, Мира 2', { near }).detail, 'Супермаркет · улица Мира, 2');
  });
});

test('a town with no addresses answers with nothing', async () => {
  const empty = await openSmallTown((sketch) =>
    sketch.way(
      [
        [0, 0],
        [100, 0],
      ],
      { highway: 'service' },
    ),
  );
  assert.deepEqual(empty.search('Советская 41'), []);
  assert.equal(empty.reverse(at(0, 0)), null);
});

test('a town of several words is told from streets that share one', async () => {
  const other = await openSmallTown(
    (sketch) => drawStreets(sketch, { 'Сосновый переулок': '5', 'улица Мира': '5' }),
    { ...squareTown(), name: 'Сосновый Бор' },
  );
  assert.equal(other.search('Сосновый Бор, Мира 5')[0].label, 'улица Мира, 5');
  assert.equal(other.search('Сосновый Бор, Сосновый пер. 5')[0].label, 'Сосновый переулок, 5');
  assert.equal(other.search('Сосновый 5')[0].label, 'Сосновый переулок, 5');
});
