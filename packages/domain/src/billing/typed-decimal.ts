import type { Type } from 'arktype';

import { type } from '../fields.ts';
import type { Decimal } from './money.ts';

export type DecimalMark = '.' | ',';

const SPELLINGS = {
  '.': /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(-?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** Arabic and Persian keypads type their own digits. Both sets start at a multiple of 16. */
export function withWesternDigits(typed: string): string {
  return typed.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}

/**
 * Reads a number as people type it: 80.5, 80,50, 1 200 or 1.200,50. Where both marks would
 * fit, as in 1,200, the device's own decimal mark decides.
 */
export function readTypedDecimal(typed: string, decimalMark: DecimalMark): Decimal | undefined {
  const compact = withWesternDigits(typed)
    .replace(/[\s'’]/g, '')
    .replace('−', '-')
    .replace('\u066b', decimalMark);
  const otherMark = decimalMark === '.' ? ',' : '.';

  const match = SPELLINGS[decimalMark].exec(compact) ?? SPELLINGS[otherMark].exec(compact);
  if (!match || !/\d/.test(compact)) return undefined;

  const [, sign = '', groups = '', fraction] = match;
  const whole = groups.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${sign}${whole}.${fraction}` : `${sign}${whole}`;
}

/** A form field that reads typed text as a number. Text that is no number gets the schema's message. */
export function typedDecimal(decimalMark: DecimalMark, schema: Type<Decimal>) {
  return type('string').pipe((typed) => readTypedDecimal(typed, decimalMark) ?? '', schema);
}
