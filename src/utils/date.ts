import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { i18n, type Language } from '../i18n';

/** An ISO 8601 string, or milliseconds since the Unix epoch. */
type Instant = string | number;

// Africa/Kigali has no daylight saving time, and a fixed offset needs no Intl.
const KIGALI_OFFSET = '+02:00';

function toKigaliTime(instant: Instant): Date {
  return toZonedTime(new Date(instant), KIGALI_OFFSET);
}

// formatInTimeZone would add all of date-fns to the bundle.
function formatInKigali(instant: Instant, pattern: string): string {
  return lightFormat(toKigaliTime(instant), pattern);
}

function getDateParts(instant: Instant, language: Language) {
  const names = i18n.getFixedT(language)('dates', { returnObjects: true });
  const monthIndex = Number(formatInKigali(instant, 'M')) - 1;
  const weekdayIndex = toKigaliTime(instant).getDay();
  const day = formatInKigali(instant, 'd');
  return {
    weekday: names.weekdays[weekdayIndex],
    day: day === '1' ? names.firstDayOfMonth : day,
    month: names.months[monthIndex],
    shortMonth: names.shortMonths[monthIndex],
    year: formatInKigali(instant, 'yyyy'),
  };
}

/** Returns the Kigali calendar day as `2027-01-10`. */
export function getDayKey(instant: Instant): string {
  return formatInKigali(instant, 'yyyy-MM-dd');
}

/** Returns the Kigali hour, 0 to 23. */
export function getHour(instant: Instant): number {
  return Number(formatInKigali(instant, 'H'));
}

export function isToday(instant: Instant, nowMs = Date.now()): boolean {
  return getDayKey(instant) === getDayKey(nowMs);
}

/** Formats as `08:12`. */
export function formatTime(instant: Instant): string {
  return formatInKigali(instant, 'HH:mm');
}

/** Formats as `10 Jan 2027`. */
export function formatDate(instant: Instant, language: Language): string {
  const { day, shortMonth, year } = getDateParts(instant, language);
  return `${day} ${shortMonth} ${year}`;
}

/** Formats as `5 February`. */
export function formatDayAndMonth(
  instant: Instant,
  language: Language
): string {
  const { day, month } = getDateParts(instant, language);
  return `${day} ${month}`;
}

/** Formats the month `2027-01` as `January 2027` and as `Jan`. */
export function getMonthLabels(monthKey: string, language: Language) {
  const { month, shortMonth, year } = getDateParts(`${monthKey}-01`, language);
  return { label: `${month} ${year}`, shortLabel: shortMonth ?? '' };
}

/** Formats as `10 Jan 2027, 08:12`. */
export function formatDateTime(instant: Instant, language: Language): string {
  return `${formatDate(instant, language)}, ${formatTime(instant)}`;
}

function isYesterday(instant: Instant, nowMs: number): boolean {
  return isToday(instant, nowMs - millisecondsInDay);
}

/** Formats as `Today`, `Yesterday` or `Friday 8 January`, plus a past year. */
export function formatDayHeading(
  instant: Instant,
  language: Language,
  nowMs = Date.now()
): string {
  if (isToday(instant, nowMs)) {
    return i18n.t('dates.today', { lng: language });
  }
  if (isYesterday(instant, nowMs)) {
    return i18n.t('dates.yesterday', { lng: language });
  }
  const { weekday, day, month, year } = getDateParts(instant, language);
  const heading = `${weekday} ${day} ${month}`;
  return year === formatInKigali(nowMs, 'yyyy')
    ? heading
    : `${heading} ${year}`;
}

/** Formats as `08:12` for today, then `Yesterday`, then `8 Jan 2027`. */
export function formatRecentTime(
  instant: Instant,
  language: Language,
  nowMs = Date.now()
): string {
  if (isToday(instant, nowMs)) {
    return formatTime(instant);
  }
  return isYesterday(instant, nowMs)
    ? i18n.t('dates.yesterday', { lng: language })
    : formatDate(instant, language);
}

/** Formats a duration as `29:05`. */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
