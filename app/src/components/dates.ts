import dayjs from 'dayjs';

export const today = (): string => dayjs().format('YYYY-MM-DD');

/** A calendar date reads the same everywhere; a moment reads in the device's time zone. */
export const formatDay = (day: string): string => dayjs(day).format('D MMMM YYYY');

export const monthName = (month: number): string => dayjs(new Date(2000, month - 1)).format('MMMM');

const UNITS = [
  ['minute', 60, 'm'],
  ['hour', 24, 'h'],
  ['day', 7, 'd'],
  ['week', 9, 'w'],
] as const;

export function formatAge(moment: string): string {
  const [now, then] = [dayjs(), dayjs(moment)];
  for (const [unit, limit, suffix] of UNITS) {
    const age = now.diff(then, unit);
    if (age < limit) return age < 1 && unit === 'minute' ? 'now' : age + suffix;
  }
  return then.format(then.isSame(now, 'year') ? 'D MMM' : 'MMM YYYY');
}
