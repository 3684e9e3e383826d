import {View} from 'react-native';

import AppText from '@components/base/AppText';
import {useIsCompact} from '@hooks/useIsCompact';
import {useTheme} from '@providers/ThemeProvider';

/** Truncates `borrowerName`, so that a long name never hides `detail`. */
const QueueCaption = ({borrowerName, detail}) => {
  const {tw} = useTheme();
  const isCompact = useIsCompact();
  return (
    <View style={!isCompact && tw`flex-row gap-1`}>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        style={tw`shrink`}>
        {borrowerName}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textMuted" style={tw`shrink-0`}>
          {!isCompact && '· '}
          {detail}
        </AppText>
      )}
    </View>
  );
};

export default QueueCaption;
