import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import IconButton from '@components/buttons/IconButton';
import TextButton from '@components/buttons/TextButton';
import {useAppStore} from '@hooks/useAppStore';
import {useChangeSettings} from '@hooks/useChangeSettings';
import {useTheme} from '@providers/ThemeProvider';
import {selectConfig, selectIsUpdateBannerVisible} from '@redux/selectors/app';

import Notice from './Notice';

const UpdateBanner = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {hasStore, openStore} = useAppStore();
  const changeSettings = useChangeSettings();
  const isVisible = useSelector(selectIsUpdateBannerVisible);
  const {latestVersion} = useSelector(selectConfig);

  if (!isVisible) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="cellphone-arrow-down"
      message={t('system.update.available', {version: latestVersion})}
      style={tw`py-3.5`}
      trailing={
        <>
          {hasStore && (
            <TextButton label={t('system.update.action')} onPress={openStore} />
          )}
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color="info"
            hasOutline={false}
            style={tw`-my-3.5 -ml-1 -mr-3`}
            onPress={() => changeSettings({dismissedVersion: latestVersion})}
          />
        </>
      }
    />
  );
};

export default UpdateBanner;
