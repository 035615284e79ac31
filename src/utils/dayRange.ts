import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import type { Language } from '../i18n';
import { formatDate, getDayKey } from './date';

/** Inclusive Kigali days, each as `2027-01-10`. */
export interface DayRange {
  from: string;
  to: string;
}

export const rangePresets = ['thisMonth', 'lastMonth', 'threeMonths'] as const;

type RangePreset = (typeof rangePresets)[number];

/** Formats a date's calendar day in the phone's zone; `parseISO` reverses it. */
export function formatLocalDay(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getPresetRange(
  preset: RangePreset,
  nowMs = Date.now()
): DayRange {
  const today = parseISO(getDayKey(nowMs));
  const monthStart = startOfMonth(today);
  const [firstDay, lastDay] = {
    thisMonth: [monthStart, today],
    lastMonth: [addMonths(monthStart, -1), subDays(monthStart, 1)],
    threeMonths: [addMonths(today, -3), today],
  }[preset];
  return { from: formatLocalDay(firstDay), to: formatLocalDay(lastDay) };
}

export function findRangePreset({ from, to }: DayRange) {
  return rangePresets.find((preset) => {
    const presetRange = getPresetRange(preset);
    return presetRange.from === from && presetRange.to === to;
  });
}

export function isWithinMonths({ from, to }: DayRange, monthCount: number) {
  return formatLocalDay(addMonths(parseISO(to), -monthCount)) < from;
}

/** Formats as `1 Jan 2027 – 10 Jan 2027`. */
export function formatDayRange({ from, to }: DayRange, language: Language) {
  const firstDay = formatDate(from, language);
  return from === to ? firstDay : `${firstDay} – ${formatDate(to, language)}`;
}
