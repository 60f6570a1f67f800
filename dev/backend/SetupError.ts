/** A problem with the developer's machine. Its message says what to do, so it is shown without a stack. */
export class SetupError extends Error {
  name = 'SetupError';
}
