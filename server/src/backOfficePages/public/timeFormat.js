const HOUR_MS = 3_600_000;

/**
 * Returns the text of a `<time>` element, which always names its month and time zone.
 * The server formats in UTC, and the browser again in the reader's zone.
 */
export const formatDateTime = (time, locale, timeZone) =>
  new Date(time).toLocaleString(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });

/** Returns a position in a recording, such as "7:05" or "1:07:05". */
export const formatPosition = positionMs => {
  const hours = Math.floor(positionMs / HOUR_MS);
  const minutesAndSeconds = new Date(positionMs % HOUR_MS)
    .toISOString()
    .slice(14, 19);
  return hours > 0
    ? `${hours}:${minutesAndSeconds}`
    : minutesAndSeconds.replace(/^0/, '');
};
