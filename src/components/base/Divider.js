import {View} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

const Divider = ({style}) => {
  const {tw} = useTheme();
  return <View style={[tw`h-px bg-border`, style]} />;
};

export default Divider;
