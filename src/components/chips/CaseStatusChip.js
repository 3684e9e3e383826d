import {useTranslation} from 'react-i18next';

import {CASE_STATUS_STYLES} from '@constants/statusStyles';

import Chip from './Chip';

const CaseStatusChip = ({status, style}) => {
  const {t} = useTranslation();
  return (
    <Chip
      label={t(`common.status.${status}`)}
      style={style}
      {...CASE_STATUS_STYLES[status]}
    />
  );
};

export default CaseStatusChip;
