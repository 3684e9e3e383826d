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
export const formatPosition = positionMs =>
  new Date(positionMs)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
