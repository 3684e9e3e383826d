import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import IconText from '@components/base/IconText';
import {SCREENS} from '@constants/screens';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';

import Card from './Card';
import CaseCardHeader from './CaseCardHeader';
import EvidenceCounts from './EvidenceCounts';

const getFirstLine = text => text.trim().split(/\r?\n/)[0];

const AssignedCaseCard = ({loanCase}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatMoney} = useFormatters();
  const navigation = useNavigation();
  const {id: caseId, status, reworkNotes, isReassigned} = loanCase;

  return (
    <Card onPress={() => navigation.navigate(SCREENS.caseDetail, {caseId})}>
      <CaseCardHeader loanCase={loanCase} />
      <IconText icon="map-marker-outline" numberOfLines={2} style={tw`gap-2`}>
        {loanCase.expectedAddress}
      </IconText>
      {isReassigned && (
        <IconText
          icon="account-arrow-right-outline"
          color="warning"
          style={tw`gap-2`}>
          {t('lists.reassigned')}
        </IconText>
      )}
      {status === 'rework' && reworkNotes ? (
        <View style={tw`rounded-control bg-warningTint px-3 py-2.5`}>
          <AppText variant="detailStrong" color="warning" numberOfLines={1}>
            {getFirstLine(reworkNotes)}
          </AppText>
        </View>
      ) : (
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-3`}>
          <AppText variant="value">{formatMoney(loanCase.loanAmount)}</AppText>
          <EvidenceCounts caseId={caseId} />
        </View>
      )}
    </Card>
  );
};

export default memo(AssignedCaseCard);
