const READ_FAULTS = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission denied',
};

/** A fault in what the operator gave us. Its message is meant to be shown as it is. */
export class TownError extends Error {
  name = 'TownError';
  expose = true;

  static unreadable(file, cause) {
    const reason = READ_FAULTS[cause.code] ?? cause.message;
    return new TownError(`Cannot read ${file}: ${reason}.`, { cause });
  }
}
