import {groupBy} from '../../collections.js';
import {formatCount, formatDistance, formatDuration} from './formatters.js';
import {LOCATION_CHECK_CHIPS} from './labels.js';

const describeStartDistance = ({distanceM}) =>
  `started ${formatDistance(distanceM)} from the expected place.`;

/** Each code of openapi.yaml's `Flag`, most serious first. `describe` continues "Visit 1 …". */
const FLAG_TEXTS = {
  mocked_location: {
    tone: 'danger',
    icon: 'crosshairs-off',
    label: 'Fake location',
    title: 'A location app supplied the position',
    describe: () => 'has a simulated position, which proves nothing.',
  },
  duplicate_file: {
    tone: 'danger',
    icon: 'content-copy',
    label: 'Reused file',
    title: 'The same file is in another case',
    describe: () => 'is identical to a file in',
  },
  location_fail: {
    ...LOCATION_CHECK_CHIPS.fail,
    label: 'Far from the place',
    title: 'The visit was far from the expected place',
    describe: describeStartDistance,
  },
  photo_far: {
    tone: 'danger',
    icon: 'image-marker-outline',
    label: 'Distant photo',
    title: 'Photos were added far from the expected place',
    describe: ({distanceM}) => `was added ${formatDistance(distanceM)} away.`,
  },
  location_warn: {
    ...LOCATION_CHECK_CHIPS.warn,
    label: 'Near the place',
    title: 'The visit was near the expected place, but not at it',
    describe: describeStartDistance,
  },
  clock_skew: {
    tone: 'warning',
    icon: 'clock-alert-outline',
    label: 'Wrong clock',
    title: "The phone's clock was wrong",
    describe: ({clockSkewMs}) =>
      `has times from a clock that was off by ${formatDuration(Math.abs(clockSkewMs))}.`,
  },
  interrupted_visit: {
    tone: 'warning',
    icon: 'cellphone-off',
    label: 'Interrupted',
    title: 'The visit was interrupted',
    describe: () => 'stopped before the officer ended it.',
  },
  poor_accuracy: {
    tone: 'warning',
    icon: 'crosshairs-question',
    label: 'Weak GPS',
    title: 'The position is imprecise',
    describe: ({accuracyM}) =>
      `has a position that may be off by ${formatDistance(accuracyM)}.`,
  },
  audio_gaps: {
    tone: 'warning',
    icon: 'microphone-off',
    label: 'Audio gaps',
    title: 'Part of the conversation was not recorded',
    describe: ({gapCount, gapDurationMs}) =>
      `has ${formatCount(gapCount, 'gap')}, ${formatDuration(gapDurationMs)} in all.`,
  },
  gallery_source: {
    tone: 'warning',
    icon: 'image-multiple-outline',
    label: 'Gallery photo',
    title: "Photos came from the phone's gallery",
    describe: () => 'may have been taken at another time or place.',
  },
};

const CODES_BY_SEVERITY = Object.keys(FLAG_TEXTS);

/** A hidden flag would mislead a reviewer, so a code without texts is an error. */
const getFlagTexts = code => {
  if (!(code in FLAG_TEXTS)) {
    throw new Error(`FLAG_TEXTS has no entry for flag code ${code}`);
  }
  return FLAG_TEXTS[code];
};

/** Returns the texts and `flags` of each code that occurs, most serious first. */
export const summarizeFlags = flags =>
  [...groupBy(flags, 'code')]
    .sort(
      ([a], [b]) => CODES_BY_SEVERITY.indexOf(a) - CODES_BY_SEVERITY.indexOf(b),
    )
    .map(([code, codeFlags]) => ({...getFlagTexts(code), flags: codeFlags}));

/** Adds a sentence for each flag. `subjectsById` has the `{name, anchor}` of visits and media. */
export const explainFlags = (flags, subjectsById) =>
  summarizeFlags(flags).map(group => ({
    ...group,
    sentences: group.flags
      .map(flag => ({
        subject: subjectsById.get(flag.mediaId ?? flag.sessionId),
        text: group.describe(flag),
        otherCases: flag.otherCases ?? [],
      }))
      .sort((a, b) => (a.subject.number ?? 0) - (b.subject.number ?? 0)),
  }));
