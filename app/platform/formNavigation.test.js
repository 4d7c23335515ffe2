import { judgeNavigation } from './formNavigation';

const form = {
  url: 'https://pay.example/forms/1',
  returnUrl: 'https://taxi.example/v1/cards/done',
};

test.each([
  ['https://pay.example/forms/1', 'load'],
  ['https://PAY.example:443/confirm?step=2', 'load'],
  ['about:blank', 'load'],
  ['https://taxi.example/v1/cards/done', 'return'],
  ['https://taxi.example/v1/cards/done?result=ok#top', 'return'],
  ['https://taxi.example/v1/cards/done-not', 'refuse'],
  ['https://taxi.example/', 'refuse'],
  ['http://pay.example/forms/1', 'refuse'],
  ['https://pay.example:8443/forms/1', 'refuse'],
  ['https://pay.example.other.example/forms/1', 'refuse'],
  ['https://pay.example@other.example/', 'refuse'],
  ['https://other.example/?next=https://taxi.example/v1/cards/done', 'refuse'],
  ['blob:https://pay.example/1', 'refuse'],
  ['intent://pay.example', 'refuse'],
  ['javascript:void 0', 'refuse'],
  ['not an address', 'refuse'],
  [null, 'refuse'],
])('the page itself asks for %s: %s', (url, verdict) => {
  expect(judgeNavigation({ url }, form)).toBe(verdict);
});

test.each([
  ['https://bank.example/confirm', 'load'],
  ['http://bank.example/confirm', 'refuse'],
  ['tel:900', 'refuse'],
])('a frame within it asks for %s: %s', (url, verdict) => {
  expect(judgeNavigation({ url, isTopFrame: false }, form)).toBe(verdict);
});
