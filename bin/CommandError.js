/** A failure that the person at the terminal can mend; it is printed without a stack. */
export class CommandError extends Error {
  expose = true;
}
