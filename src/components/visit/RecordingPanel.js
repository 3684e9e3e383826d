import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Card from '@components/cards/Card';
import Chip from '@components/chips/Chip';
import {RECORDING_STYLES} from '@constants/recordingStyles';
import ThemeProvider, {useTheme} from '@providers/ThemeProvider';

import LevelMeter from './LevelMeter';
import VisitTimer from './VisitTimer';

const RecordingPanel = ({status}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <ThemeProvider scheme="dark">
      <Card style={tw`items-center gap-0`}>
        <View aria-live="polite">
          <Chip
            label={t(`visit.status.${status}`)}
            {...RECORDING_STYLES[status]}
          />
        </View>
        <VisitTimer variant="timer" color="onFill" maxFontScale={1.2} />
        <LevelMeter isActive={status === 'recording'} />
        <AppText
          variant="caption"
          color="textMuted"
          style={tw`mt-2 text-center`}>
          {t(`visit.statusHint.${status}`)}
        </AppText>
      </Card>
    </ThemeProvider>
  );
};

export default RecordingPanel;
