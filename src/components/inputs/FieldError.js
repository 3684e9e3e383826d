import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import IconText from '@components/base/IconText';

const FieldError = ({message}) => {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <IconText
      accessible
      role="alert"
      icon="alert-circle-outline"
      variant="captionStrong"
      color="danger">
      {message}
    </IconText>
  );
};

export default FieldError;
