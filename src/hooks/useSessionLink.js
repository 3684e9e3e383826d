import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {SCREENS} from '@constants/screens';
import {selectRunningSession} from '@redux/selectors/visit';

/** `openSession` opens the visit screen for the running session, and session detail for any other. */
export const useSessionLink = ({id: sessionId, caseId}) => {
  const navigation = useNavigation();
  const isRunning = useSelector(
    state => selectRunningSession(state)?.id === sessionId,
  );
  const openSession = () =>
    isRunning
      ? navigation.navigate(SCREENS.visit, undefined, {pop: true})
      : navigation.navigate(SCREENS.sessionDetail, {caseId, sessionId});
  return {isRunning, openSession};
};
