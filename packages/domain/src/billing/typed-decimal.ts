import type { Type } from 'arktype';

import { type } from '../fields.ts';
import type { Decimal } from './money.ts';

export type DecimalMark = '.' | ',';

const SPELLINGS = {
  '.': /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(-?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/**
 * Reads a number as people type it: 80.5, 80,50, 1 200 or 1.200,50. Where both marks would
 * fit, as in 1,200, the device's own decimal mark decides.
 */
export function readTypedDecimal(typed: string, decimalMark: DecimalMark): Decimal | undefined {
  const compact = typed.replace(/[\s'’]/g, '').replace('−', '-');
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
