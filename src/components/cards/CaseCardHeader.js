import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Avatar from '@components/base/Avatar';
import CaseStatusChip from '@components/chips/CaseStatusChip';
import {useIsCompact} from '@hooks/useIsCompact';
import {useTheme} from '@providers/ThemeProvider';

const CaseCardHeader = ({loanCase: {borrowerName, dealNumber, status}}) => {
  const {tw} = useTheme();
  const isCompact = useIsCompact();
  const chip = <CaseStatusChip status={status} />;
  return (
    <View style={tw.style('flex-row gap-3', !isCompact && 'items-center')}>
      <Avatar name={borrowerName} />
      <View style={tw`flex-1`}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {borrowerName}
        </AppText>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
          <AppText variant="caption" color="textMuted" style={tw`shrink`}>
            {dealNumber}
          </AppText>
          {isCompact && chip}
        </View>
      </View>
      {!isCompact && chip}
    </View>
  );
};

export default CaseCardHeader;
