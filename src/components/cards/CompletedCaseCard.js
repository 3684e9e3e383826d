import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Touchable from '@components/base/Touchable';
import ForwardPanel from '@components/forwarding/ForwardPanel';
import {SCREENS} from '@constants/screens';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';

import Card from './Card';
import CaseCardHeader from './CaseCardHeader';

const CompletedCaseCard = ({loanCase}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDateTime} = useFormatters();
  const navigation = useNavigation();
  const {id: caseId, status, forwardedAt, isReassigned} = loanCase;

  // The link and the panel are siblings: a screen reader cannot reach a button inside a button.
  return (
    <Card style={tw`gap-0 p-0`}>
      <Touchable
        style={tw`gap-3 p-4`}
        onPress={() => navigation.navigate(SCREENS.caseDetail, {caseId})}>
        <CaseCardHeader loanCase={loanCase} />
        {status === 'forwarded' && (
          <AppText variant="caption" color="textMuted">
            {t('lists.completed.forwardedAt', {
              time: formatDateTime(forwardedAt),
            })}
          </AppText>
        )}
        {isReassigned && (
          <AppText variant="captionStrong" color="warning">
            {t('lists.reassigned')}
          </AppText>
        )}
      </Touchable>
      {status === 'completed' && !isReassigned && (
        <View style={tw`-mt-1 gap-3 px-4 pb-4`}>
          <ForwardPanel loanCase={loanCase} />
        </View>
      )}
    </Card>
  );
};

export default memo(CompletedCaseCard);
