import {useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useSelector} from 'react-redux';

import {useTheme} from '@providers/ThemeProvider';
import {selectAudioLevel} from '@redux/selectors/visit';

const BAR_COUNT = 42;
const BAR_STEP = 7;
const BAR_WIDTH = 4;
const WIDTH = BAR_COUNT * BAR_STEP;
const HEIGHT = 52;
const STEADY_BAR_LEVEL = 0.4;
const SILENCE = Array(BAR_COUNT).fill(0);

/** One path for all bars keeps each of the ten updates a second to one native view. */
const createBarsPath = levels =>
  levels
    .map((level, index) => {
      const length = Math.max(level * (HEIGHT - BAR_WIDTH), 0.1);
      return `M${(index + 0.5) * BAR_STEP} ${(HEIGHT - length) / 2}v${length}`;
    })
    .join('');

const useLevelHistory = level => {
  const [levels, setLevels] = useState(SILENCE);
  if (levels.at(-1) !== level) {
    setLevels([...levels.slice(1), level]);
  }
  return levels;
};

/** The recent audio levels as a scrolling waveform, or with reduced motion as a steady bar. */
const LevelMeter = ({isActive}) => {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const level = useSelector(selectAudioLevel);
  const history = useLevelHistory(level);
  const levels = isMotionReduced
    ? SILENCE.map((_, index) =>
        index < level * BAR_COUNT ? STEADY_BAR_LEVEL : 0,
      )
    : history;

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <LinearGradient
          id="levelMeterFade"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={WIDTH}>
          <Stop offset={0} stopColor={colors.info} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors.info} />
        </LinearGradient>
      </Defs>
      <Path
        d={createBarsPath(isActive ? levels : SILENCE)}
        stroke={isActive ? 'url(#levelMeterFade)' : colors.inputBorder}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default LevelMeter;
