import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import TextButton from '@components/buttons/TextButton';
import Notice from '@components/feedback/Notice';
import {SCREENS} from '@constants/screens';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectCase, selectLockReason} from '@redux/selectors/cases';
import {selectRunningSession, selectVisitNotice} from '@redux/selectors/visit';
import {dismissVisitNotice} from '@redux/thunks/visit';

const NoticeContent = ({notice}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatDuration} = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {caseId, reason, audioDurationMs, photoCount} = notice;
  const loanCase = useSelector(state => selectCase(state, caseId));
  const canStartVisit = useSelector(
    state => !selectLockReason(state, caseId) && !selectRunningSession(state),
  );
  const [dismiss] = useAsyncAction(() => dispatch(dismissVisitNotice()));

  const savedText = t('visit.interrupted.saved', {
    audio:
      audioDurationMs > 0
        ? t('visit.interrupted.audio', {
            duration: formatDuration(audioDurationMs),
          })
        : t('visit.interrupted.noAudio'),
    photos: t('media.photoCount', {count: photoCount}),
  });

  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t('visit.interrupted.title', {
        context: loanCase && 'named',
        name: loanCase?.borrowerName,
      })}
      message={`${t(`visit.interrupted.reason.${reason}`)} ${savedText}`}>
      <View style={tw`mt-1.5 flex-row flex-wrap gap-x-6 gap-y-7`}>
        {canStartVisit && (
          <TextButton
            label={t('visit.interrupted.restart')}
            color="warning"
            onPress={() =>
              navigation.navigate(SCREENS.caseDetail, {
                caseId,
                isStartSheetOpen: true,
              })
            }
          />
        )}
        <TextButton
          label={t('common.dismiss')}
          color="warning"
          onPress={dismiss}
        />
      </View>
    </Notice>
  );
};

/** Says why a visit ended early and what was saved. `caseId` limits it to one case. */
const InterruptedVisitNotice = ({caseId}) => {
  const notice = useSelector(selectVisitNotice);
  const isVisible = notice !== null && (!caseId || caseId === notice.caseId);
  return isVisible ? <NoticeContent notice={notice} /> : null;
};

export default InterruptedVisitNotice;
