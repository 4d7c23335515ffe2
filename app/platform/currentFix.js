import { watchLocation } from './location';

const FIX_TIMEOUT_MS = 10_000;

/** Resolves to a fresh fix, or rejects with the code `location_denied` or `no_fix`. */
export function findCurrentFix() {
  let stop;
  let timer;
  return new Promise((resolve, reject) => {
    const fail = (code) => reject(Object.assign(new Error(code), { code }));
    timer = setTimeout(() => fail('no_fix'), FIX_TIMEOUT_MS);
    stop = watchLocation({ ask: true, onFix: resolve, onDenied: () => fail('location_denied') });
  }).finally(() => {
    clearTimeout(timer);
    stop();
  });
}
