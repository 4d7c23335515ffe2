import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, square } from '../testing/sketch.js';
import { openSmallTown } from './testing/smallTown.js';

const address = (number) => ({ 'addr:street': 'улица Мира', 'addr:housenumber': number });

const { reverse } = await openSmallTown((sketch) => {
  sketch.way(
    [
      [-100, -30],
      [900, -30],
    ],
    { highway: 'residential', name: 'улица Мира' },
  );
  sketch.way(
    [
      [0, 0],
      [20, 0],
      [50, 0],
      [80, 0],
      [120, 0],
      [120, 14],
      [0, 14],
      [0, 0],
    ],
    { building: 'apartments', ...address('1') },
  );
  sketch.node([20, 0], { entrance: 'staircase', ref: '1' });
  sketch.node([50, 0], { entrance: 'staircase', ref: '2' });
  sketch.node([80, 0], { entrance: 'yes' });
  sketch.house([132, 8], 'улица Мира', '3');

  sketch.house([330, 100], 'улица Мира', '5');
  sketch.house([300, 135], 'улица Мира', '7');

  const outer = { ...sketch.box([500, 100], 40), role: 'outer' };
  const inner = { ...sketch.box([500, 100], 25), role: 'inner' };
  sketch.relation([outer, inner], { type: 'multipolygon', building: 'yes', ...address('9') });
  sketch.house([500, 100], 'улица Мира', '9 с2');

  sketch.box([700, 100], 30, { building: 'yes' });
  sketch.node([680, 100], address('11'));
  sketch.node([720, 100], address('13'));
  sketch.house([700, 140], 'улица Мира', '15');
  sketch.node([700, 140], { shop: 'bakery', name: 'Хлеб', ...address('15А') });

  sketch.way(square([0, 600], 200), { leisure: 'park', name: 'Летний сад' });
  sketch.house([0, 815], 'улица Мира', '17');
  sketch.way(
    [
      [1500, 0],
      [1800, 0],
    ],
    { highway: 'primary', bridge: 'yes', name: 'Ольгинский мост' },
  );
  sketch.house([1520, 22], 'улица Мира', '19');
  sketch.box([-1000, 0], 20, { building: 'yes', shop: 'mall', name: 'Империал' });
  sketch.node([-3000, -3000], { place: 'hamlet', name: 'Лухново' });
});

const labelAt = (x, y) => reverse(at(x, y))?.label;

test('a point belongs to the building that it is in, though another has a nearer middle', () => {
  assert.equal(labelAt(118, 8), 'улица Мира, 1');
  assert.equal(reverse(at(118, 8)).kind, 'house');
});

test('outside, the nearest wall wins, with east and north measured alike', () => {
  assert.equal(labelAt(110, -10), 'улица Мира, 1');
  assert.equal(labelAt(300, 100), 'улица Мира, 5');
});

test('a yard is not part of the building around it', () => {
  assert.equal(labelAt(530, 100), 'улица Мира, 9');
  assert.equal(labelAt(511, 100), 'улица Мира, 9 с2');
});

test('address points name the building around them, unless it has its own address', () => {
  assert.equal(labelAt(675, 128), 'улица Мира, 11');
  assert.equal(labelAt(725, 128), 'улица Мира, 13');
  assert.equal(labelAt(700, 140), 'улица Мира, 15');
});

test('an entrance is given only when it is near and clearly the nearest', () => {
  const entranceAt = (x, y) => reverse(at(x, y)).entrance;
  assert.equal(entranceAt(22, -4), '1');
  assert.equal(entranceAt(47, 6), '2');
  assert.equal(entranceAt(36, -1), undefined);
  assert.equal(entranceAt(78, -2), undefined);
  assert.equal(entranceAt(2, 13), undefined);
});

test('in a park it is the park, but beside a house it is the house', () => {
  assert.deepEqual([labelAt(0, 770), reverse(at(0, 770)).kind], ['Летний сад', 'place']);
  assert.equal(labelAt(0, 795), 'улица Мира, 17');
});

test('on a bridge it is the street, even with a house below', () => {
  assert.deepEqual([labelAt(1520, 2), reverse(at(1520, 2)).kind], ['Ольгинский мост', 'street']);
});

test('a named building with no address goes by its name', () => {
  assert.equal(labelAt(-1000, 5), 'Империал');
});

test('far from houses it is the street, then the settlement, then nothing', () => {
  assert.equal(labelAt(880, -60), 'улица Мира');
  assert.equal(labelAt(-3000, -2500), 'Лухново');
  assert.equal(reverse(at(4500, -4500)), null);
});
