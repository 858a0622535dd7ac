import { i18n } from '@/i18n';

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
// Polish typography leaves four-digit numbers ungrouped.
const MIN_GROUPED_DIGIT_COUNT = 5;

/** Formats integer grosze as "−129,50 zł", by digits, so that no rounding can occur. */
export function formatMoney(grosze: number): string {
  const digits = String(Math.abs(grosze)).padStart(3, '0');
  const whole = digits.slice(0, -2);
  const groupedWhole =
    whole.length < MIN_GROUPED_DIGIT_COUNT ? whole : whole.replace(THOUSANDS_BOUNDARY, '\u00a0');
  const decimalSeparator = i18n.language === 'pl' ? ',' : '.';
  return `${grosze < 0 ? '−' : ''}${groupedWhole}${decimalSeparator}${digits.slice(-2)}\u00a0zł`;
}
