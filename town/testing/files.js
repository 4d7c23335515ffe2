import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TownError } from '../TownError.js';
import { scratchFolder } from './scratchFolder.js';

/** Writes a scratch file and gives its path. */
export function fileWith(content, name = 'file') {
  const file = join(scratchFolder(), name);
  writeFileSync(file, content);
  return file;
}

/** Checks that `work` fails with a message for the operator, matching each of `patterns`. */
export const assertRefused = (work, ...patterns) =>
  assert.rejects(work, (error) => {
    assert.ok(error instanceof TownError, error.stack);
    for (const pattern of patterns) assert.match(error.message, pattern);
    return true;
  });
