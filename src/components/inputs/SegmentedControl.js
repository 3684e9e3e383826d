import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Touchable from '@components/base/Touchable';
import {useTheme} from '@providers/ThemeProvider';

/** `options` is `[{value, label}]`. Segments wrap when their labels do not fit. */
const SegmentedControl = ({label, options, value, onChange, style}) => {
  const {tw} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        tw`flex-row flex-wrap rounded-control bg-neutralTint px-1`,
        style,
      ]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={tw`min-h-12 grow py-1`}
            onPress={() => onChange(option.value)}>
            <View
              style={tw.style(
                'grow items-center justify-center overflow-hidden rounded-[9px] px-1.5 py-1',
                isSelected && 'bg-primary',
              )}>
              <AppText
                variant="label"
                color={isSelected ? 'onFill' : 'textMuted'}
                style={tw`text-[13px]`}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
