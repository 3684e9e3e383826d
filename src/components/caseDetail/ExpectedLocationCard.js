import {useTranslation} from 'react-i18next';

import LabeledValue from '@components/base/LabeledValue';
import Card from '@components/cards/Card';
import CaseMap from '@components/maps/CaseMap';
import {useTheme} from '@providers/ThemeProvider';

const ExpectedLocationCard = ({loanCase}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <Card style={tw`gap-0 overflow-hidden p-0`}>
      <CaseMap loanCase={loanCase} />
      <LabeledValue
        label={t('caseDetail.expectedLocation')}
        value={loanCase.expectedAddress}
        variant="body"
        style={tw`px-4 py-3`}
      />
    </Card>
  );
};

export default ExpectedLocationCard;
