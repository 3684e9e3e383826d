import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {RECORDING_STYLES} from '@constants/recordingStyles';
import {SCREENS} from '@constants/screens';
import {THEMES} from '@constants/themes';
import ThemeProvider from '@providers/ThemeProvider';
import {selectCase} from '@redux/selectors/cases';
import {selectRecording, selectRunningSession} from '@redux/selectors/visit';

import VisitTimer from './VisitTimer';

/** A floating bar that returns to the running visit. Renders nothing without one. */
const ActiveVisitBar = () => {
  const {t} = useTranslation();
  const {tw} = THEMES.dark;
  const navigation = useNavigation();
  const status = useSelector(state => selectRecording(state).status);
  const borrowerName = useSelector(state => {
    const session = selectRunningSession(state);
    return session && selectCase(state, session.caseId).borrowerName;
  });
  if (borrowerName === null) {
    return null;
  }

  const {icon, tone} = RECORDING_STYLES[status];
  const statusLabel = t(`visit.status.${status}`);
  return (
    <ThemeProvider scheme="dark">
      <Touchable
        aria-label={`${t('visit.return')}, ${borrowerName}, ${statusLabel}`}
        style={tw`mx-2 mb-2 min-h-14 flex-row items-center gap-2.5 rounded-card border border-border bg-neutralTint px-4 py-2`}
        onPress={() =>
          navigation.navigate(SCREENS.visit, undefined, {pop: true})
        }>
        <Icon name={icon} color={tone} />
        <View style={tw`flex-1`}>
          <AppText
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {borrowerName}
          </AppText>
          <AppText
            variant="caption"
            color={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {statusLabel}
          </AppText>
        </View>
        <VisitTimer variant="cardTitle" maxFontScale={1.4} />
        <Icon name="chevron-right" color="textMuted" style={tw`-mr-1`} />
      </Touchable>
    </ThemeProvider>
  );
};

export default ActiveVisitBar;
