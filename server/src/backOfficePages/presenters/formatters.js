import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {formatDateTime, formatPosition} from '../public/timeFormat.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "1 photo" or "3 photos". */
export const formatCount = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const formatDistance = distanceM =>
  Math.round(distanceM) < 1000
    ? `${Math.round(distanceM)} m`
    : `${(distanceM / 1000).toLocaleString('en', {maximumFractionDigits: 1})} km`;

/** Returns "42 s", "24 min", "3 h 5 min" or "4 days". */
export const formatDuration = durationMs => {
  const seconds = Math.max(0, Math.round(durationMs / 1000));
  const minutes = Math.round(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (seconds < 60) {
    return `${seconds} s`;
  }
  if (hours === 0) {
    return `${minutes} min`;
  }
  if (hours < 48) {
    return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
  }
  return formatCount(Math.floor(hours / 24), 'day');
};

const formatSize = sizeBytes =>
  sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;

const formatPhone = phone =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

const formatCoordinates = ({lat, lng}) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const formatInitials = name =>
  (name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** Returns the templates' `format`. Pages before sign-in have no `currencyCode`, and no money. */
export const createFormatters = currencyCode => {
  // A currency code starts with its country's code, so INR gets Indian digit grouping.
  const locale = currencyCode ? `en-${currencyCode.slice(0, 2)}` : 'en';

  const formatMoney = amount =>
    Number(amount).toLocaleString(locale, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: 2,
      trailingZeroDisplay: 'stripIfInteger',
    });

  const formattersByField = {
    borrowerPhone: formatPhone,
    emi: formatMoney,
    loanAmount: formatMoney,
    ratePct: ratePct => `${ratePct}% a year`,
    tenureMonths: monthCount => formatCount(Number(monthCount), 'month'),
  };

  return {
    locale,
    currencyCode,
    caseField: (field, value) => (formattersByField[field] ?? String)(value),
    coordinates: formatCoordinates,
    count: formatCount,
    dateTime: time => formatDateTime(time, locale, 'UTC'),
    distance: formatDistance,
    duration: formatDuration,
    initials: formatInitials,
    money: formatMoney,
    number: value => value.toLocaleString('en'),
    phone: formatPhone,
    position: formatPosition,
    size: formatSize,
  };
};
