import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import Icon from '@components/base/Icon';
import IconButton from '@components/buttons/IconButton';
import Chip from '@components/chips/Chip';
import VisitTimer from '@components/visit/VisitTimer';
import {RECORDING_STYLES} from '@constants/recordingStyles';
import {useTheme} from '@providers/ThemeProvider';
import {selectRecording} from '@redux/selectors/visit';

const FLASH_ICONS = {auto: 'flash-auto', on: 'flash', off: 'flash-off'};

/** Without `flash`, there is no flash button. */
const CameraHeader = ({flash, onSwitchFlash}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const status = useSelector(state => selectRecording(state).status);
  const {icon, tone} = RECORDING_STYLES[status];
  return (
    <View style={tw`flex-row items-center gap-2 px-3.5 pb-2.5 pt-2`}>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <View style={tw`flex-1 items-center`}>
        {status === 'recording' ? (
          <View
            style={tw`flex-row items-center gap-1 rounded-chip bg-${tone}Tint px-2 py-[3px]`}>
            <Icon name={icon} size={14} color={tone} />
            <VisitTimer variant="label" color={tone} />
          </View>
        ) : (
          <Chip label={t(`visit.status.${status}`)} icon={icon} tone={tone} />
        )}
      </View>
      <View style={tw`w-12`}>
        {flash && (
          <IconButton
            icon={FLASH_ICONS[flash]}
            label={t(`camera.flash.${flash}`)}
            onPress={onSwitchFlash}
          />
        )}
      </View>
    </View>
  );
};

export default CameraHeader;
