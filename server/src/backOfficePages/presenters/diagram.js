import {calculateOffsetM} from '@doorstep/domain/location.js';

/* Lengths without an `M` suffix are in the SVG's user units. */
const WIDTH = 360;
const HEIGHT = 260;
const MAX_SCALE_BAR_LENGTH = 90;
const OVERVIEW_PADDING = 18;
const CLOSE_UP_PADDING = 52;
const MIN_CLOSE_UP_RADIUS_M = 15;
const PHOTO_CLUSTER_DISTANCE = 30;
const MAX_LISTED_PHOTO_NUMBERS = 3;

const roundLength = length => Math.round(length * 10) / 10;

/** Returns the projection that centres `circles` (`{eastM, northM, radiusM}`) and fits them. */
const fitProjection = (circles, padding) => {
  const measureAxis = axis => {
    const min = Math.min(
      ...circles.map(circle => circle[axis] - circle.radiusM),
    );
    const max = Math.max(
      ...circles.map(circle => circle[axis] + circle.radiusM),
    );
    return {centerM: (min + max) / 2, spanM: max - min};
  };
  const east = measureAxis('eastM');
  const north = measureAxis('northM');
  const scale = Math.min(
    (WIDTH - 2 * padding) / east.spanM,
    (HEIGHT - 2 * padding) / north.spanM,
  );
  return {
    scale,
    projectPoint: ({eastM, northM}) => ({
      x: roundLength(WIDTH / 2 + (eastM - east.centerM) * scale),
      y: roundLength(HEIGHT / 2 - (northM - north.centerM) * scale),
    }),
  };
};

/** Returns the longest bar of 1, 2 or 5 × 10ⁿ metres that fits. */
const createScaleBar = scale => {
  const maxLengthM = MAX_SCALE_BAR_LENGTH / scale;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM =
    [5, 2, 1].find(factor => factor * magnitudeM <= maxLengthM) * magnitudeM;
  return {lengthM, length: roundLength(lengthM * scale)};
};

/** Gives photos whose markers would overlap one label, at the first one's position. */
const createPhotoLabels = markers => {
  const clusters = [];
  for (const {x, y, number} of markers) {
    const cluster = clusters.find(
      other => Math.hypot(other.x - x, other.y - y) < PHOTO_CLUSTER_DISTANCE,
    );
    if (cluster) {
      cluster.numbers.push(number);
    } else {
      clusters.push({x, y, numbers: [number]});
    }
  }
  return clusters.map(({x, y, numbers}) => ({
    x,
    y,
    text:
      numbers.length > MAX_LISTED_PHOTO_NUMBERS
        ? `${numbers.length} photos`
        : numbers.join(', '),
  }));
};

const drawDiagram = ({scale, projectPoint}, {start, end, photos}, radii) => {
  const projectFix = fix => ({
    ...projectPoint(fix),
    accuracyRadius: roundLength(fix.accuracyM * scale),
  });
  return {
    width: WIDTH,
    height: HEIGHT,
    expected: projectPoint({eastM: 0, northM: 0}),
    matchRadius: roundLength(radii.matchRadiusM * scale),
    warnRadius: roundLength(radii.warnRadiusM * scale),
    start: projectFix(start),
    end: end && projectFix(end),
    photos: photos.map(photo => ({
      ...projectPoint(photo),
      number: photo.number,
    })),
    photoLabels: [],
    scaleBar: createScaleBar(scale),
  };
};

/**
 * Returns two north-up, to-scale diagrams of a visit: `overview` holds both radii and every
 * position, and `closeUp` only the positions, which overlap at the overview's scale.
 * Each position is `{lat, lng, accuracyM}`; `end` can be null, and photos have a `number`.
 */
export const createVisitDiagrams = ({expected, start, end, photos}, radii) => {
  const addOffset = point => ({...point, ...calculateOffsetM(expected, point)});
  const positions = {
    start: addOffset(start),
    end: end && addOffset(end),
    photos: photos.map(addOffset),
  };
  const circles = [positions.start, positions.end, ...positions.photos]
    .filter(Boolean)
    .map(position => ({...position, radiusM: MIN_CLOSE_UP_RADIUS_M}));
  const warnCircle = {eastM: 0, northM: 0, radiusM: radii.warnRadiusM};

  const closeUp = drawDiagram(
    fitProjection(circles, CLOSE_UP_PADDING),
    positions,
    radii,
  );
  return {
    overview: drawDiagram(
      fitProjection([warnCircle, ...circles], OVERVIEW_PADDING),
      positions,
      radii,
    ),
    closeUp: {...closeUp, photoLabels: createPhotoLabels(closeUp.photos)},
  };
};
