import dayjs from 'dayjs';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

const padTwoDigits = value => String(value).padStart(2, '0');

/** Returns "7:05" or "1:07:05". */
export const formatTimer = durationMs => {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

const createNumberFormatters = ({locale, currencyCode, t}) => {
  const createFormat = options => new Intl.NumberFormat(locale, options);
  const createMoneyFormat = fractionDigitCount =>
    createFormat({
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  const wholeMoneyFormat = createMoneyFormat(0);
  const exactMoneyFormat = createMoneyFormat(2);
  const numberFormat = createFormat({maximumFractionDigits: 4});
  const measureFormat = createFormat({maximumFractionDigits: 1});
  const formatMeasure = (unit, value) =>
    t(`format.${unit}`, {value: measureFormat.format(value)});

  return {
    // Hermes on iOS lacks NumberFormat.formatToParts.
    currencySymbol: wholeMoneyFormat.format(0).replace(/[\d\s]/g, ''),
    formatNumber: value => numberFormat.format(Number(value)),
    /** Omits the decimals of a whole amount. */
    formatMoney: amount =>
      Number.isInteger(Number(amount))
        ? wholeMoneyFormat.format(Number(amount))
        : exactMoneyFormat.format(Number(amount)),
    formatExactMoney: amount => exactMoneyFormat.format(Number(amount)),
    formatDistance: distanceM =>
      Math.round(distanceM) < 1000
        ? formatMeasure('meters', Math.round(distanceM))
        : formatMeasure('kilometers', distanceM / 1000),
    formatSize: sizeBytes => {
      if (sizeBytes >= 1000 * MEGABYTE) {
        return formatMeasure('gigabytes', sizeBytes / GIGABYTE);
      }
      return sizeBytes >= 1000 * KILOBYTE
        ? formatMeasure('megabytes', sizeBytes / MEGABYTE)
        : formatMeasure('kilobytes', Math.ceil(sizeBytes / KILOBYTE));
    },
  };
};

const createDurationFormatters = ({t, getTimeMs}) => {
  /** Returns "40 s", "24 min" or "1 h 5 min". */
  const formatDuration = durationMs => {
    const seconds = Math.round(durationMs / 1000);
    if (seconds < 60) {
      return t('format.seconds', {value: seconds});
    }
    const totalMinutes = Math.round(seconds / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('format.minutes', {value: minutes});
    }
    return minutes === 0
      ? t('format.hours', {value: hours})
      : t('format.hoursAndMinutes', {hours, minutes});
  };

  /** Returns "just now", "2 min ago", "3 h ago" or "2 days ago". */
  const formatTimeAgo = time => {
    const ageMs = getTimeMs() - new Date(time).getTime();
    if (ageMs < MINUTE_MS) {
      return t('format.justNow');
    }
    const unitMs = ageMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
    const duration =
      ageMs < DAY_MS
        ? formatDuration(ageMs - (ageMs % unitMs))
        : t('format.days', {count: Math.floor(ageMs / DAY_MS)});
    return t('format.ago', {duration});
  };

  return {formatDuration, formatTimeAgo};
};

const createDateFormatters = ({locale, uses24HourClock, t, getTimeMs}) => {
  const createFormat = options => new Intl.DateTimeFormat(locale, options);
  const timeFormat = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const dayOptions = {day: 'numeric', month: 'short'};
  const dayFormat = createFormat({...dayOptions, weekday: 'short'});
  const dayAndYearFormat = createFormat({...dayOptions, year: 'numeric'});

  const formatTime = time => timeFormat.format(new Date(time));

  /** Returns "Today", "Yesterday", "Tue, 5 Jan" or, in another year, "5 Jan 2026". */
  const formatDay = time => {
    const now = dayjs(getTimeMs());
    if (now.isSame(time, 'day')) {
      return t('format.today');
    }
    if (now.subtract(1, 'day').isSame(time, 'day')) {
      return t('format.yesterday');
    }
    const format = now.isSame(time, 'year') ? dayFormat : dayAndYearFormat;
    return format.format(new Date(time));
  };

  /** Returns "9:48 – 10:12 am". Hermes lacks DateTimeFormat.formatRange. */
  const formatTimeRange = (startTime, endTime) => {
    const start = formatTime(startTime);
    const end = formatTime(endTime);
    const [endPeriod] = /\D*$/.exec(end);
    const shortStart = start.endsWith(endPeriod)
      ? start.replace(/\D*$/, '')
      : start;
    return `${shortStart} – ${end}`;
  };

  return {
    formatTime,
    formatDay,
    formatTimeRange,
    formatDateTime: time =>
      t('format.dayAndTime', {day: formatDay(time), time: formatTime(time)}),
  };
};

/**
 * Takes `{locale, currencyCode, uses24HourClock, t, getTimeMs}`.
 * A `time` is an ISO string or epoch milliseconds; an `amount` is a decimal string or a number.
 */
export const createFormatters = options => ({
  ...createNumberFormatters(options),
  ...createDurationFormatters(options),
  ...createDateFormatters(options),
});
