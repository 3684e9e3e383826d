import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@components/base/AppText';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import ActiveVisitBar from '@components/visit/ActiveVisitBar';
import {SCREENS} from '@constants/screens';
import {useTheme} from '@providers/ThemeProvider';

const TABS = {
  [SCREENS.assigned]: {
    icon: 'clipboard-text-outline',
    labelKey: 'lists.assigned.title',
  },
  [SCREENS.completed]: {
    icon: 'check-circle-outline',
    labelKey: 'lists.completed.title',
  },
  [SCREENS.recent]: {icon: 'history', labelKey: 'lists.recent.title'},
};

const TabBar = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();

  const renderTab = (route, index) => {
    const {icon, labelKey} = TABS[route.name];
    const isSelected = index === state.index;
    const color = isSelected ? 'info' : 'textMuted';
    const handlePress = () => {
      // The selected tab's list scrolls to its top on this event.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        style={tw`flex-1 items-center gap-0.5 pb-1 pt-2`}
        onPress={handlePress}>
        <View
          style={tw.style(
            'h-7.5 w-15 items-center justify-center overflow-hidden rounded-card',
            isSelected && 'bg-infoTint',
          )}>
          <Icon name={icon} size={24} color={color} />
        </View>
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
          {t(labelKey)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View>
      <ActiveVisitBar />
      <View
        role="tablist"
        style={tw.style('flex-row border-t border-border bg-surface px-4', {
          paddingBottom: Math.max(insets.bottom, 6),
        })}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
};

export default TabBar;
