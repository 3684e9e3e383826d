import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@components/buttons/Button';
import ForwardPanel from '@components/forwarding/ForwardPanel';
import {useTheme} from '@providers/ThemeProvider';

import CompleteCaseButton from './CompleteCaseButton';

/** The pinned actions of a case that is with its officer. */
const CaseActions = ({loanCase, canStartVisit, onStartVisit}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();

  if (loanCase.status === 'completed') {
    return <ForwardPanel loanCase={loanCase} />;
  }
  if (loanCase.status === 'in_progress') {
    return (
      <View style={tw`flex-row gap-3`}>
        <Button
          label={t('caseDetail.newVisit')}
          variant={canStartVisit ? 'secondary' : 'unavailable'}
          style={tw`flex-1`}
          onPress={onStartVisit}
        />
        <CompleteCaseButton caseId={loanCase.id} style={tw`flex-1`} />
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
