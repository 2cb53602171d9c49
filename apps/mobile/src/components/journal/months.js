// A month index counts months from January of year 0, so that months compare and subtract.

const MONTHS_PER_YEAR = 12;

export function getMonthIndex(date) {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

export function getYear(monthIndex) {
  return Math.floor(monthIndex / MONTHS_PER_YEAR);
}

export function getMonthStart(monthIndex) {
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${getYear(monthIndex)}-${month}-01`;
}
