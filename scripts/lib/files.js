import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The files under `folder`, sorted, as paths relative to it with forward slashes. */
export function listFiles(folder, isSkipped = () => false, prefix = '') {
  return readdirSync(join(folder, prefix), { withFileTypes: true })
    .filter(({ name }) => !isSkipped(prefix + name))
    .flatMap((entry) =>
      entry.isDirectory()
        ? listFiles(folder, isSkipped, `${prefix}${entry.name}/`)
        : prefix + entry.name,
    )
    .sort();
}
