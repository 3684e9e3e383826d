import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {SCREENS} from '@constants/screens';
import {selectRunningSession} from '@redux/selectors/visit';

/** For a screen that needs a running visit. Once it ends, returns null and opens its case. */
export const useRunningSession = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useSelector(selectRunningSession);
  const [caseId] = useState(session?.caseId);
  const shouldLeave = isFocused && session === null;

  useEffect(() => {
    if (shouldLeave) {
      navigation.popTo(SCREENS.caseDetail, {caseId});
    }
  }, [caseId, navigation, shouldLeave]);

  return session;
};
