import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import {useTheme} from '@providers/ThemeProvider';

/** Fills the free space with an illustration and an explanation. `children` are its actions. */
const EmptyState = ({icon, tone = 'info', title, message, children}) => {
  const {tw} = useTheme();
  return (
    <View style={tw`grow items-center justify-center px-4 py-8`}>
      <View
        style={tw`h-37 w-37 items-center justify-center rounded-full bg-${tone}Tint`}>
        <View
          style={tw.style(
            'h-23 w-23 items-center justify-center rounded-sheet bg-surface',
            {transform: [{rotate: '-6deg'}]},
          )}>
          <Icon name={icon} size={48} color={tone} />
        </View>
      </View>
      <AppText role="heading" variant="sheetTitle" style={tw`mt-5 text-center`}>
        {title}
      </AppText>
      <AppText color="textMuted" style={tw`mt-1 max-w-76 text-center`}>
        {message}
      </AppText>
      {children && <View style={tw`mt-5 min-w-44 gap-2`}>{children}</View>}
    </View>
  );
};

export default EmptyState;
