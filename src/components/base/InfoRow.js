import {View} from 'react-native';

import {useTheme} from '@providers/ThemeProvider';

import AppText from './AppText';
import IconTile from './IconTile';

/** An icon tile beside a title and a caption. `children` render at the trailing edge. */
const InfoRow = ({icon, tone, title, caption, style, children}) => {
  const {tw} = useTheme();
  return (
    <View style={[tw`flex-row items-center gap-3`, style]}>
      <IconTile icon={icon} tone={tone} />
      <View style={tw`flex-1`}>
        <AppText variant="cardTitle">{title}</AppText>
        {caption && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

export default InfoRow;
