import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

function parse(text, file) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const message = `${file} is damaged. Delete it, and the demo will make a new one.`;
    throw Object.assign(new Error(message, { cause }), { expose: true });
  }
}

/** A JSON file as `{ state, save }`. It is replaced whole, so a crash leaves the last good copy. */
export function openSavedState(file, initial) {
  let text = existsSync(file) ? readFileSync(file, 'utf8') : null;
  const state = text === null ? initial : parse(text, file);
  function save() {
    const latest = JSON.stringify(state);
    if (latest === text) return;
    writeFileSync(`${file}.new`, latest, { mode: 0o600 });
    renameSync(`${file}.new`, file);
    text = latest;
  }
  return { state, save };
}
