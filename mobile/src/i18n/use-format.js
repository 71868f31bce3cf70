import { addDaysToDay, findCity, splitDay, toLocalDay } from '@xincheng/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '../data/clock';

function createFormatters(t, i18n) {
  function formatDayWith(key, day) {
    const parts = splitDay(day);
    return t(key, { ...parts, monthName: t(`format.monthNames.${parts.month}`) });
  }

  /** Formats a day, leaving out the year when it is the current one. */
  function formatShortDay(day) {
    const isThisYear = splitDay(day).year === splitDay(getToday()).year;
    return formatDayWith(isThisYear ? 'format.shortDay' : 'format.day', day);
  }

  function formatTimestamp(timestamp) {
    const date = new Date(timestamp);
    const day = toLocalDay(date);
    const time = date.toTimeString().slice(0, 5);
    if (day === getToday()) return t('format.today', { time });
    if (day === addDaysToDay(getToday(), -1)) return t('format.yesterday', { time });
    return `${formatShortDay(day)} ${time}`;
  }

  /** Formats a month count as years and months; `kind` is `duration` or `age`. */
  function formatMonthCount(kind, monthCount) {
    const years = Math.floor(monthCount / 12);
    const months = monthCount % 12;
    if (years === 0) return t('format.months', { count: months });
    if (months === 0) return t(`format.${kind}Years`, { count: years });
    return t(`format.${kind}YearsMonths`, { years, months });
  }

  /** Returns the message for an AppError, or the general message for any other error. */
  function formatError(error) {
    const key = `errors.${error.code}`;
    return i18n.exists(key) ? t(key, { replace: error.details }) : t('errors.internal');
  }

  /** Translates a schema's message: a `validation.` key with its values as a query string. */
  function formatValidation(message) {
    if (!message.startsWith('validation.')) return t('validation.invalid');
    const [key, query = ''] = message.split('?');
    return t(key, { replace: Object.fromEntries(new URLSearchParams(query)) });
  }

  return {
    formatDay: (day) => formatDayWith('format.day', day),
    formatMonth: (month) => formatDayWith('format.month', month),
    formatShortDay,
    formatTimestamp,
    formatDuration: (monthCount) => formatMonthCount('duration', monthCount),
    formatAge: (monthCount) => formatMonthCount('age', monthCount),
    formatPercent: (rate) => `${Number((rate * 100).toFixed(3))}%`,
    formatCity: (cityCode) => findCity(cityCode).name[i18n.language],
    /** Picks the current language from published content of the form `{ zh, en }`. */
    localizeText: (text) => text[i18n.language],
    formatError,
    formatValidation,
  };
}

/** Returns the formatters of the current language. Amounts are formatted by AmountText. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n), [t, i18n]);
}
