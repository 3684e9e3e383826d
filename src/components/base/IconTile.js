import {View} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

import Icon from './Icon';

const IconTile = ({icon, tone = 'info'}) => {
  const {tw} = useTheme();
  return (
    <View
      style={tw`h-11 w-11 items-center justify-center rounded-control bg-${tone}Tint`}>
      <Icon name={icon} size={22} color={tone} />
    </View>
  );
};

export default IconTile;
