/** Something that the user can put right. The message is written for them. */
export class InputError extends Error {
  override name = 'InputError';
}
