import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import IconText from '@components/base/IconText';
import Touchable from '@components/base/Touchable';
import LocationCheckChip from '@components/chips/LocationCheckChip';
import {useSessionLink} from '@hooks/useSessionLink';
import {useSessionTimeText} from '@hooks/useSessionTimeText';
import {useTheme} from '@providers/ThemeProvider';

/** Opens a session. `children` is its player, if it has audio. */
const VisitRow = ({session, children}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {isRunning, openSession} = useSessionLink(session);
  const timeText = useSessionTimeText(session);

  return (
    <View>
      <Touchable
        style={tw`-mr-1.5 -mt-3 min-h-12 flex-row items-center py-2`}
        onPress={openSession}>
        <View
          style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
          <AppText variant="rowTitle" style={tw`max-w-full`}>
            {timeText}
          </AppText>
          <LocationCheckChip
            locationCheck={session.locationCheck}
            distanceM={session.distanceStartM}
          />
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      {isRunning && (
        <IconText icon="record" color="danger">
          {t('session.running')}
        </IconText>
      )}
      {!isRunning && children}
    </View>
  );
};

export default VisitRow;
