import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {useTheme} from '@providers/ThemeProvider';

/** Decorative: the adjacent text or the parent's label carries the meaning. */
const Icon = ({name, size = 20, color = 'text', style}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
