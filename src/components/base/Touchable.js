import {Pressable} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

/** A Pressable with the button role and the app's pressed state. */
const Touchable = ({style, ...props}) => {
  const {tw} = useTheme();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && tw`opacity-70`]}
      {...props}
    />
  );
};

export default Touchable;
