import {View} from 'react-native';

import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

/** Spaces its children by 12 px. With `onPress`, the whole card is a button. */
const Card = ({style, ...props}) => {
  const {tw} = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        tw`gap-3 rounded-card border border-border bg-surface p-4`,
        style,
      ]}
      {...props}
    />
  );
};

export default Card;
