import { latinDigits, parseDecimal, toDecimal } from '@agri/core/rules/decimal';
import { bulkQuantityRule, type Problem, priceRule } from '@agri/core/rules/fields';
import { QUINTAL } from '@agri/core/rules/weight';
import { splitUnit, type Unit, WEIGHT_OF } from './units';

type MeasureFault = 'in_bags' | 'two_units' | 'price_unit_missing' | 'too_fine' | 'unclear_point';
type Measured = { value: number; unit?: Unit } | Problem | { fault: MeasureFault };

/** Reads "₹ 5,800/-" or "20 MT". `stated` holds the units that the heading and a unit column give. */
function measure(cell: string, stated: Unit[]): Measured & { unit?: Exclude<Unit, 'bag'> } {
  const [, before = '', digits = '', after = ''] =
    /^([^\d-]{0,12})(\d[\d,.]*)(.*)$/s.exec(latinDigits(cell)) ?? [];
  const { units, rest } = splitUnit(`${before} ${after}`);
  const [unit, another] = new Set([...units, ...stated]);
  if (!cell) return { problem: 'required' };
  if (unit === 'bag' || another === 'bag') return { fault: 'in_bags' };
  if (another) return { fault: 'two_units' };
  // 5.800 may be five thousand eight hundred.
  if (/^\d{1,3}\.\d{3}$/.test(digits)) return { fault: 'unclear_point' };
  const value = parseDecimal(digits);
  // Only a rupee sign, and the full stop of "Rs.", may stand before the digits: not "$", "<" or a decimal point.
  const marks =
    before.replace(/\p{L}[\p{L}\p{M}]*\.?|[₹\s]/gu, '') + after.replace(/[\p{L}\p{M}₹\s/.=-]/gu, '');
  return value === null || rest.length > 0 || marks ? { problem: 'not_a_number' } : { value, unit };
}

export function readQuantity(cell: string, stated: Unit[]): Measured {
  // Weighbridge slips give tonnes to three places, which are whole kilograms.
  const inKilograms = measure(cell.replace(/(?<=\d)\.(?=\d{3}(?!\d))/, ''), stated);
  const read = measure(cell, stated);
  if (!('value' in read)) {
    if (!('value' in inKilograms) || inKilograms.unit !== 'tonne') return read;
    return { ...bulkQuantityRule(toDecimal(inKilograms.value / 100)), unit: 'tonne' };
  }
  const hundredthsOfKg = read.value * WEIGHT_OF[read.unit ?? 'quintal'];
  if (hundredthsOfKg % 100) return { fault: 'too_fine' };
  return { ...bulkQuantityRule(toDecimal(Math.min(hundredthsOfKg / 100, 1e14))), unit: read.unit };
}

/** Beside a quantity in kilograms or tonnes, a bare price could be for either unit, so it is refused. */
export function readPrice(cell: string, stated: Unit[], quantityUnit: Unit = 'quintal'): Measured {
  const read = measure(cell, stated);
  if (!('value' in read)) return read;
  if (!read.unit && quantityUnit !== 'quintal') return { fault: 'price_unit_missing' };
  const perQuintal = (read.value * QUINTAL) / WEIGHT_OF[read.unit ?? 'quintal'];
  return Number.isInteger(perQuintal)
    ? priceRule(toDecimal(Math.min(perQuintal, 1e14)))
    : { fault: 'too_fine' };
}
