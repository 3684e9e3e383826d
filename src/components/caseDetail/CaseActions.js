import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@components/buttons/Button';
import ForwardPanel from '@components/forwarding/ForwardPanel';
import {useIsCompact} from '@hooks/useIsCompact';
import {useTheme} from '@providers/ThemeProvider';

import CompleteCaseButton from './CompleteCaseButton';

/** The pinned actions of a case that its officer can still act on. */
const CaseActions = ({loanCase, canStartVisit, onStartVisit}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isCompact = useIsCompact();

  if (loanCase.status === 'completed') {
    return <ForwardPanel loanCase={loanCase} />;
  }
  if (loanCase.status === 'in_progress') {
    const buttonStyle = isCompact ? tw`max-w-full grow` : tw`flex-1`;
    return (
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-2`}>
        <Button
          label={t('caseDetail.newVisit')}
          variant={canStartVisit ? 'secondary' : 'unavailable'}
          style={buttonStyle}
          onPress={onStartVisit}
        />
        <CompleteCaseButton caseId={loanCase.id} style={buttonStyle} />
      </View>
    );
  }
  return (
    <Button
      label={t('caseDetail.startVisit')}
      icon="play-circle-outline"
      variant={canStartVisit ? 'primary' : 'unavailable'}
      onPress={onStartVisit}
    />
  );
};

export default CaseActions;
