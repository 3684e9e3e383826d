import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';

import AppText from '@components/base/AppText';
import {calculateOffsetM} from '@domain/location';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {formatCoordinates} from '@utils/formatCoordinates';

/** Wider than any screen, so that the drawing is cropped and never scaled. */
const CANVAS_WIDTH = 1400;
const CONTENT_WIDTH = 220;
// The paddings leave room for the pin above its point, and for the captions.
const TOP_PADDING = 26;
const BOTTOM_PADDING = 30;
const GRID_STEP = 25;
const PIN_PATH =
  'M0 2C-3-2-9-8-9-14a9 9 0 0 1 18 0C9-8 3-2 0 2zM0-17.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z';

const GRID_PATH = Array.from({length: CANVAS_WIDTH / GRID_STEP}, (_, index) => {
  const start = -CANVAS_WIDTH / 2;
  const offset = start + index * GRID_STEP;
  return `M${offset} ${start}v${CANVAS_WIDTH}M${start} ${offset}h${CANVAS_WIDTH}`;
}).join('');

/** Fits the circle and the position at one scale. Returns canvas coordinates, north up. */
const calculateLayout = ({eastM, northM}, radiusM, height) => {
  const westEdgeM = Math.min(-radiusM, eastM);
  const eastEdgeM = Math.max(radiusM, eastM);
  const southEdgeM = Math.min(-radiusM, northM);
  const northEdgeM = Math.max(radiusM, northM);
  const scale = Math.min(
    CONTENT_WIDTH / (eastEdgeM - westEdgeM),
    (height - TOP_PADDING - BOTTOM_PADDING) / (northEdgeM - southEdgeM),
  );
  return {
    pinX: (-(westEdgeM + eastEdgeM) / 2) * scale,
    pinY:
      ((southEdgeM + northEdgeM) * scale + TOP_PADDING - BOTTOM_PADDING) / 2,
    radius: radiusM * scale,
    offsetX: eastM * scale,
    offsetY: -northM * scale,
  };
};

/** The expected location, its match radius and an optional `position`, to scale. */
const LocationDiagram = ({
  center,
  radiusM,
  position,
  positionColor,
  height,
}) => {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  const {formatDistance} = useFormatters();
  const {pinX, pinY, radius, offsetX, offsetY} = calculateLayout(
    calculateOffsetM(center, position ?? center),
    radiusM,
    height,
  );
  const renderCaption = text => (
    <AppText
      variant="caption"
      color="textMuted"
      allowFontScaling={false}
      style={tw`text-[11px]`}>
      {text}
    </AppText>
  );

  return (
    <>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-CANVAS_WIDTH / 2} ${-height / 2} ${CANVAS_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMid slice">
        <Path d={GRID_PATH} stroke={colors.surface} strokeOpacity={0.7} />
        <G transform={`translate(${pinX} ${pinY})`}>
          <Circle
            r={radius}
            fill={colors.info}
            fillOpacity={0.15}
            stroke={colors.info}
            strokeWidth={1.5}
          />
          {position && (
            <Line
              x2={offsetX}
              y2={offsetY}
              stroke={positionColor}
              strokeWidth={1.5}
              strokeDasharray="3 4"
            />
          )}
          <Path d={PIN_PATH} fill={colors.info} fillRule="evenodd" />
          {position && (
            <G transform={`translate(${offsetX} ${offsetY})`}>
              <Circle r={12} fill={positionColor} fillOpacity={0.25} />
              <Circle
                r={6}
                fill={positionColor}
                stroke={colors.surface}
                strokeWidth={2}
              />
            </G>
          )}
        </G>
      </Svg>
      <View style={tw`absolute inset-x-3 bottom-1 flex-row justify-between`}>
        {renderCaption(formatCoordinates(center))}
        {renderCaption(
          t('caseDetail.radius', {distance: formatDistance(radiusM)}),
        )}
      </View>
    </>
  );
};

export default LocationDiagram;
