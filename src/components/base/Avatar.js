import {View} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';
import {getInitials} from '@utils/getInitials';

import AppText from './AppText';

const Avatar = ({name}) => {
  const {tw} = useTheme();
  return (
    <View
      aria-hidden
      style={tw`h-11 w-11 items-center justify-center rounded-control bg-infoTint`}>
      <AppText variant="cardTitle" color="info" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

export default Avatar;
