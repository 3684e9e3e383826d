import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';

import {SCREENS} from '@constants/screens';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectIsSignedIn} from '@redux/selectors/app';
import {selectRunningSession} from '@redux/selectors/visit';
import CodeEntryScreen from '@screens/auth/CodeEntryScreen';
import SignInScreen from '@screens/auth/SignInScreen';
import PermissionsScreen from '@screens/main/PermissionsScreen';
import SettingsScreen from '@screens/main/SettingsScreen';
import UploadsScreen from '@screens/main/UploadsScreen';

import {CASE_SCREENS} from './caseScreens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_SCREENS = [
  {name: SCREENS.signIn, component: SignInScreen},
  {name: SCREENS.codeEntry, component: CodeEntryScreen},
];

const SIGNED_IN_SCREENS = [
  {name: SCREENS.tabs, component: TabNavigator},
  {name: SCREENS.uploads, component: UploadsScreen},
  {name: SCREENS.settings, component: SettingsScreen},
  {name: SCREENS.permissions, component: PermissionsScreen},
  ...CASE_SCREENS,
];

const useNavigationTheme = () => {
  const {colors, isDark} = useTheme();
  return useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return {...theme, colors: {...theme.colors, background: colors.background}};
  }, [colors, isDark]);
};

const RootNavigator = () => {
  const {notifications} = useServices();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isVisitRunning = useSelector(selectRunningSession) !== null;

  const openRunningVisit = () => {
    if (isVisitRunning) {
      navigationRef.navigate(SCREENS.visit, undefined, {pop: true});
    }
  };
  useEffect(() => notifications.subscribeToPress(openRunningVisit));

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      // A press that recreates the Android activity arrives before the subscription.
      onReady={openRunningVisit}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {(isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
