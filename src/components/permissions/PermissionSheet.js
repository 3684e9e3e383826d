import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import IconTile from '@components/base/IconTile';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import BottomSheet from '@components/sheets/BottomSheet';
import {useTheme} from '@providers/ThemeProvider';
import {describePermission} from '@utils/describePermission';

import PermissionButtons from './PermissionButtons';

/**
 * A sheet that explains each missing one of `permissions`, a `usePermissions` result, before it
 * shows its own content. Both share one Modal, since iOS cannot present one while another closes.
 */
const PermissionSheet = ({permissions, ...sheetProps}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();

  if (!permissions.missingName) {
    return <BottomSheet isOpen={permissions.isGranted} {...sheetProps} />;
  }

  const {icon, title, reason, settingsSteps} = describePermission(permissions);
  return (
    <BottomSheet
      isOpen
      title={title}
      footer={
        <>
          <PermissionButtons permissions={permissions} />
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={sheetProps.onClose}
          />
        </>
      }
      onClose={sheetProps.onClose}>
      <View style={tw`flex-row gap-3`}>
        <IconTile icon={icon} />
        <AppText color="textMuted" style={tw`flex-1 self-center`}>
          {reason}
        </AppText>
      </View>
      {settingsSteps && (
        <Notice tone="warning" icon="cog-outline" message={settingsSteps} />
      )}
    </BottomSheet>
  );
};

export default PermissionSheet;
