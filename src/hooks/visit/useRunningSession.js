import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {SCREENS} from '@constants/screens';
import {selectRunningSession} from '@redux/selectors/visit';

/** Removes only the current screen, so that an unsaved form below it stays mounted. */
const leaveScreen = (navigation, caseId) => {
  const {name, params} = navigation.getState().routes.at(-2);
  const returnsToCase =
    name === SCREENS.visit ||
    (name === SCREENS.caseDetail && params.caseId === caseId);
  if (returnsToCase) {
    navigation.goBack();
  } else {
    navigation.replace(SCREENS.caseDetail, {caseId});
  }
};

/** For a screen that needs a running visit. Once it ends, returns null and navigates to its case. */
export const useRunningSession = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useSelector(selectRunningSession);
  const [caseId] = useState(session?.caseId);
  const shouldLeave = isFocused && session === null;

  useEffect(() => {
    if (shouldLeave) {
      leaveScreen(navigation, caseId);
    }
  }, [caseId, navigation, shouldLeave]);

  return session;
};
