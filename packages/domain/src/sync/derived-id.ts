import { v5 as uuidFromName, validate, version } from 'uuid';

const NAMESPACE = '6f1f6c0e-5b0a-4a53-9d0c-3a7a1c9e42b7';

/** The same id for the same parts on every device, for a row that must exist only once. */
export function derivedId(...parts: string[]): string {
  return uuidFromName(JSON.stringify(parts), NAMESPACE);
}

export function isDerivedId(id: string): boolean {
  return validate(id) && version(id) === 5;
}
