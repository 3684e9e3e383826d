import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import IconText from '@components/base/IconText';
import Touchable from '@components/base/Touchable';
import LocationCheckChip from '@components/chips/LocationCheckChip';
import {SCREENS} from '@constants/screens';
import {useSessionTimeText} from '@hooks/useSessionTimeText';
import {useTheme} from '@providers/ThemeProvider';
import {selectRunningSession} from '@redux/selectors/visit';

/** Opens a session. `children` is its player, if it has audio. */
const VisitRow = ({session, children}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const timeText = useSessionTimeText(session);
  const {id: sessionId, caseId} = session;
  const isRunning = useSelector(selectRunningSession)?.id === sessionId;

  const openSession = () =>
    isRunning
      ? navigation.navigate(SCREENS.visit)
      : navigation.navigate(SCREENS.sessionDetail, {caseId, sessionId});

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
