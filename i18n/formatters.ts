import { BLOCK_HOURS, MIN_FORECAST_CRAVINGS } from "@/domain/forecast";
import type { DeviceLocale } from "@/domain/locale";
import { splitHours } from "@/domain/streak";
import {
  DAY_MS,
  getDayNumber,
  getWallClockMs,
  getWeekday,
  HOUR_MS,
  toLocalInstant,
  type LocalInstant,
} from "@/domain/time";
import { isBuiltInTrigger } from "@/domain/triggers";

import { t } from "./index";

const DATE_FORMATS = {
  time: { hour: "numeric", minute: "2-digit" },
  hour: { hour: "numeric" },
  weekday: { weekday: "short" },
  longWeekday: { weekday: "long" },
  date: { weekday: "short", month: "short", day: "numeric" },
  dateWithYear: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Matches "6 PM–9 PM", which is shortened to "6–9 PM". */
const REPEATED_DAY_PERIOD = /^(\d+)(\s\D+)–(\d+)\2$/;

/** Older dates show their year. */
const RECENT_DATE_MS = 180 * DAY_MS;

/** Intl formatters are slow to construct, so each one is created on first use and kept. */
function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

function createFormatters({ languageTag, uses24HourClock, timeZone }: DeviceLocale) {
  const hourCycle = uses24HourClock ? "h23" : "h12";
  const getDateFormat = memoizeByKey(
    (name: keyof typeof DATE_FORMATS) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_FORMATS[name],
        ...(uses24HourClock !== null && { hourCycle }),
        timeZone: "UTC",
      }),
  );
  const getMoneyFormat = memoizeByKey(
    (currency: string) => new Intl.NumberFormat(languageTag, { style: "currency", currency }),
  );

  const formatTime = (instant: LocalInstant) => getDateFormat("time").format(getWallClockMs(instant));
  const is24HourClock = () =>
    uses24HourClock ??
    getDateFormat("hour")
      .format(13 * HOUR_MS)
      .includes("13");
  const formatHour = (hour: number) => getDateFormat(is24HourClock() ? "time" : "hour").format(hour * HOUR_MS);

  function formatDay(dayNumber: number): string {
    const isRecent = Date.now() - dayNumber * DAY_MS < RECENT_DATE_MS;
    return getDateFormat(isRecent ? "date" : "dateWithYear").format(dayNumber * DAY_MS);
  }

  const formatDate = (at: number) => formatDay(getDayNumber(toLocalInstant(at, timeZone)));

  return {
    formatTime,
    formatDay,
    formatDate,
    formatDateTime: (at: number) =>
      t("common.dateAtTime", { date: formatDate(at), time: formatTime(toLocalInstant(at, timeZone)) }),
    formatWeekday: (dayNumber: number) => getDateFormat("weekday").format(dayNumber * DAY_MS),
    formatLongWeekday: (dayNumber: number) => getDateFormat("longWeekday").format(dayNumber * DAY_MS),
    formatMoney: (amount: number, currency: string) => getMoneyFormat(currency).format(amount),
    formatBlockRange: memoizeByKey((blockIndex: number) => {
      const range = `${formatHour(blockIndex * BLOCK_HOURS)}–${formatHour((blockIndex + 1) * BLOCK_HOURS)}`;
      return range.replace(REPEATED_DAY_PERIOD, "$1–$3$2").replace(/\s/g, "\u00A0");
    }),
    formatBlockHeader(blockIndex: number): string {
      const hour = blockIndex * BLOCK_HOURS;
      if (is24HourClock()) return String(hour).padStart(2, "0");
      return t(hour < 12 ? "weather.amHour" : "weather.pmHour", { hour: hour % 12 || 12 });
    },
  };
}

export const getFormatters = memoizeByKey(createFormatters);

export function formatDuration(totalHours: number): string {
  return t("common.daysAndHours", splitHours(totalHours));
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function formatTrigger(trigger: string): string {
  return isBuiltInTrigger(trigger) ? t(`craving.triggerNames.${trigger}`) : trigger;
}

export function formatPluralWeekday(dayNumber: number): string {
  return t(`weather.weekdays.${getWeekday(dayNumber)}`);
}

export function formatForecastProgress(cravingCount: number): string {
  return t("weather.insufficientCount", { total: cravingCount, required: MIN_FORECAST_CRAVINGS });
}
