import Svg, {Path, Rect} from 'react-native-svg';

import {useTheme} from '@providers/ThemeProvider';

const Logo = () => {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.primary} />
      <Path
        d="M32 10a17 17 0 0 0-17 17c0 11.5 13 23.5 15.7 25.9a2 2 0 0 0 2.6 0C36 50.5 49 38.5 49 27a17 17 0 0 0-17-17z"
        fill={colors.onFill}
      />
      <Path
        d="M32 17.5 23 25v10h6v-7h6v7h6V25z"
        fill={colors.primary}
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default Logo;
