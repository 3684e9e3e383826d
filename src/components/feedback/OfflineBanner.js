import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsOffline} from '@redux/selectors/app';

import Notice from './Notice';

const OfflineBanner = ({message}) => {
  const {t} = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  return isOffline ? (
    <Notice icon="cloud-off-outline" message={message ?? t('common.offline')} />
  ) : null;
};

export default OfflineBanner;
