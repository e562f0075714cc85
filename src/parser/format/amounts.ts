import { getLabels } from '../languages';
import { isMetricUnit, isUnitId } from '../units';

const FRACTION_GLYPHS: [number, string][] = [
  [1 / 8, '⅛'],
  [1 / 6, '⅙'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [5 / 6, '⅚'],
  [7 / 8, '⅞'],
];
const SMALL_DENOMINATORS = [12, 16, 24, 32, 64];
/** A fraction stands for a quantity that is within this share of it. */
const FRACTION_TOLERANCE = 0.01;
const SIGNIFICANT_DIGIT_COUNT = 3;

function isClose(value: number, fraction: number): boolean {
  return Math.abs(value - fraction) <= fraction * FRACTION_TOLERANCE;
}

function formatFraction(quantity: number): string | null {
  const whole = Math.floor(quantity);
  const glyph = FRACTION_GLYPHS.find(([fraction]) => isClose(quantity - whole, fraction))?.[1];
  if (glyph) return whole > 0 ? `${whole}${glyph}` : glyph;
  const denominator = SMALL_DENOMINATORS.find((item) => isClose(quantity, 1 / item));
  return denominator ? `1/${denominator}` : null;
}

/** Rounds to three significant digits, and never rounds away a digit of the integer part. */
function formatDecimal(quantity: number): string {
  if (quantity <= 0) return '0';
  const integerDigitCount = Math.floor(Math.log10(quantity)) + 1;
  const decimalCount = Math.min(Math.max(SIGNIFICANT_DIGIT_COUNT - integerDigitCount, 0), 20);
  const text = quantity.toFixed(decimalCount);
  return decimalCount > 0 ? text.replace(/\.?0+$/, '') : text;
}

/** Writes the number only: a decimal for a metric unit ("0,5"), otherwise a fraction ("1½"). */
export function formatQuantity(
  quantity: number | null,
  unit: string | null,
  language: string
): string {
  if (quantity === null) return '';
  const fraction = isMetricUnit(unit) ? null : formatFraction(quantity);
  return fraction ?? formatDecimal(quantity).replace('.', getLabels(language).decimalSeparator);
}

/** Writes a `UnitId` in `language`, in the number that `quantity` needs. Other units are unchanged. */
export function formatUnit(unit: string | null, quantity: number | null, language: string): string {
  if (!isUnitId(unit)) return unit ?? '';
  const [singular, plural = singular] = getLabels(language).units[unit];
  return quantity !== null && Number(formatDecimal(quantity)) > 1 ? plural : singular;
}

/** Writes a quantity with its unit: "1½ cups", "2 EL", "0,5 l". */
export function formatAmount(
  quantity: number | null,
  unit: string | null,
  language: string
): string {
  return `${formatQuantity(quantity, unit, language)} ${formatUnit(unit, quantity, language)}`.trim();
}
