import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { OnboardingScreen } from '../screens/Onboarding';
import { selectIsOnboardingCompleted } from '../store/onboarding/slice';
import { FloatingTabBar } from './FloatingTabBar';
import { PUSHED_SCREENS, TAB_SCREENS } from './routes';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;

function TabStack({ route }) {
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(useReducedMotion() && { animation: 'none' }),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen
        name={`${route.name}Root`}
        component={TAB_SCREENS[route.name].screen}
      />
      {Object.entries(PUSHED_SCREENS).map(([name, { screen }]) => (
        <Stack.Screen key={name} name={name} component={screen} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  if (!useSelector(selectIsOnboardingCompleted)) {
    return <OnboardingScreen />;
  }
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {Object.keys(TAB_SCREENS).map(name => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
