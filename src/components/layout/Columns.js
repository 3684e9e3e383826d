import {Children} from 'react';
import {View} from 'react-native';

import {useIsCompact} from '@hooks/useIsCompact';
import {useTheme} from '@providers/ThemeProvider';

/** Equal columns, which stack on a narrow screen or with large text. */
const Columns = ({children}) => {
  const {tw} = useTheme();
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? tw`gap-3` : tw`flex-row gap-3`}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isCompact && tw`flex-1`}>
          {child}
        </View>
      ))}
    </View>
  );
};

export default Columns;
