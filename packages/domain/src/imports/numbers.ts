import Big from 'big.js';

import type { Decimal } from '../billing/money.ts';
import { readTypedDecimal, type DecimalMark } from '../billing/typed-decimal.ts';

const EXPONENT = /^\d(?:\.\d+)?e[+-]?\d\d?$/i;
const AROUND_THE_NUMBER = /^[^\d.,(#-]+|[^\d.,]{1,10}$/g;

function readDecimal(cell: string, mark: DecimalMark): Decimal | undefined {
  const decimal = EXPONENT.test(cell) ? cell : readTypedDecimal(cell, mark);
  return decimal && Big(decimal).toFixed();
}

/** A count of hours or minutes. It never runs to thousands, so 1,250 is one and a quarter. */
export function readCount(cell: string): Decimal | undefined {
  const number = cell.normalize('NFKC');
  return readDecimal(number, number.includes(',') ? ',' : '.');
}

/** An amount such as $1,200.50. One such as 1.200 is read only where the decimal mark is known. */
export function readMoney(cell: string, mark: DecimalMark | undefined): Decimal | undefined {
  const number = cell.normalize('NFKC').replace(AROUND_THE_NUMBER, '');
  if (mark) return readDecimal(number, mark);

  const withPoint = readDecimal(number, '.');
  return withPoint === readDecimal(number, ',') ? withPoint : undefined;
}

/** The decimal mark that a number shows beyond doubt. */
export function decimalMarkIn(cell: string): DecimalMark | undefined {
  const [, mark] = /^[^:]*\d([.,])\d\d?\D*$/.exec(cell) ?? [];
  return mark === '.' || mark === ',' ? mark : undefined;
}
