import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Divider from '@components/base/Divider';
import Icon from '@components/base/Icon';
import LabeledValue from '@components/base/LabeledValue';
import Touchable from '@components/base/Touchable';
import TextButton from '@components/buttons/TextButton';
import SectionCard from '@components/cards/SectionCard';
import Notice from '@components/feedback/Notice';
import {SCREENS} from '@constants/screens';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useIsCompact} from '@hooks/useIsCompact';
import {useFormatters} from '@providers/FormattersProvider';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectCaseJobs} from '@redux/selectors/jobs';
import {runWithErrorCode} from '@utils/AppError';
import {describeJobFailure} from '@utils/describeJob';
import {formatPhone} from '@utils/formatPhone';

const LoanCard = ({loanCase, isEditable}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {device} = useServices();
  const {formatMoney, formatExactMoney, formatNumber} = useFormatters();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const {id: caseId, borrowerPhone} = loanCase;
  const failedEdit = useSelector(state => selectCaseJobs(state, caseId)).find(
    job => job.action === 'editCase' && job.state === 'failed',
  );
  const [callBorrower] = useAsyncAction(() =>
    runWithErrorCode('call_failed', () =>
      device.openUrl(`tel:${borrowerPhone}`),
    ),
  );
  const cellStyle = tw.style('pr-2', isCompact ? 'w-full' : 'w-1/2');
  const values = {
    amount: formatMoney(loanCase.loanAmount),
    emi: formatExactMoney(loanCase.emi),
    rate: t('loan.ratePerYear', {rate: formatNumber(loanCase.ratePct)}),
    tenure: t('loan.monthCount', {count: loanCase.tenureMonths}),
    borrower: loanCase.borrowerName,
  };

  return (
    <SectionCard
      title={t('caseDetail.loan.title')}
      action={
        isEditable && (
          <TextButton
            label={t('caseDetail.loan.edit')}
            onPress={() => navigation.navigate(SCREENS.editCase, {caseId})}
          />
        )
      }>
      {failedEdit && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={describeJobFailure(failedEdit)}
        />
      )}
      <View style={tw`-mr-2 flex-row flex-wrap gap-y-3`}>
        {Object.entries(values).map(([name, value]) => (
          <LabeledValue
            key={name}
            label={t(`caseDetail.loan.${name}`)}
            value={value}
            style={cellStyle}
          />
        ))}
        <Touchable
          role="link"
          aria-label={t('caseDetail.loan.call', {
            phone: formatPhone(borrowerPhone),
          })}
          style={[cellStyle, tw`-my-1 py-1`]}
          onPress={callBorrower}>
          <LabeledValue
            label={t('caseDetail.loan.phone')}
            value={formatPhone(borrowerPhone)}
            color="info"
          />
        </Touchable>
      </View>
      <Divider />
      <Touchable
        aria-label={t('emi.title')}
        style={tw`-my-3 min-h-12 flex-row items-center gap-2`}
        onPress={() => navigation.navigate(SCREENS.emiCalculator, {caseId})}>
        <Icon name="calculator-variant-outline" color="info" />
        <AppText variant="link" color="info" style={tw`flex-1`}>
          {t('emi.title')}
        </AppText>
        <Icon name="chevron-right" color="info" />
      </Touchable>
    </SectionCard>
  );
};

export default LoanCard;
