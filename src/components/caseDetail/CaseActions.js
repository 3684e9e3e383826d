import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';

import Button from '@components/buttons/Button';
import ForwardPanel from '@components/forwarding/ForwardPanel';
import {useTheme} from '@providers/ThemeProvider';

import CompleteCaseButton from './CompleteCaseButton';

/** With large text, the two buttons wrap instead of breaking their words. */
const MIN_BUTTON_WIDTH = 110;

/** The pinned actions of a case that is with its officer. */
const CaseActions = ({loanCase, canStartVisit, onStartVisit}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();

  if (loanCase.status === 'completed') {
    return <ForwardPanel loanCase={loanCase} />;
  }
  if (loanCase.status === 'in_progress') {
    const buttonStyle = {flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale};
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
