import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import IconTile from '@components/base/IconTile';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import Chip from '@components/chips/Chip';
import {useTheme} from '@providers/ThemeProvider';

/** `status` is a result of `permissions.check`, or 'restricted' for battery optimization. */
const PermissionCard = ({name, icon, status, canPrompt, onResolve}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isGranted = status === 'granted';
  const title = t(`settings.permissions.name.${name}`);
  const actionLabel = t(
    canPrompt ? 'settings.permissions.allow' : 'common.openSettings',
  );

  return (
    <Card>
      <View accessible style={tw`flex-row gap-3`}>
        <IconTile icon={icon} tone={isGranted ? 'info' : 'warning'} />
        <View style={tw`flex-1 gap-1`}>
          <View
            style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
            <AppText variant="cardTitle">{title}</AppText>
            <Chip
              label={t(`settings.permissions.status.${status}`)}
              icon={isGranted ? 'check' : 'alert-outline'}
              tone={isGranted ? 'success' : 'warning'}
            />
          </View>
          <AppText variant="caption" color="textMuted">
            {t(`settings.permissions.purpose.${name}`)}
          </AppText>
        </View>
      </View>
      {!isGranted && (
        <Button
          label={actionLabel}
          aria-label={`${actionLabel}, ${title}`}
          variant="secondary"
          onPress={onResolve}
        />
      )}
    </Card>
  );
};

export default PermissionCard;
