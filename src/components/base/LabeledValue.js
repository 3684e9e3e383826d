import {View} from 'react-native';

import AppText from './AppText';

const LabeledValue = ({label, value, variant = 'value', color, style}) => (
  <View style={style}>
    <AppText variant="label" color="textMuted">
      {label}
    </AppText>
    <AppText variant={variant} color={color}>
      {value}
    </AppText>
  </View>
);

export default LabeledValue;
