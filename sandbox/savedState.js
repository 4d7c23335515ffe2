import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A JSON file as `{ state, save }`. It is replaced whole, so a crash leaves the last good copy. */
export function openSavedState(file, initial) {
  let text = existsSync(file) ? readFileSync(file, 'utf8') : null;
  const state = text === null ? initial : JSON.parse(text);
  function save() {
    const latest = JSON.stringify(state);
    if (latest === text) return;
    writeFileSync(`${file}.new`, latest, { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
    text = latest;
  }
  return { state, save };
}
