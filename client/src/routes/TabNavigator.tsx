import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabIcon } from '../components/icons/TabIcon';
import { AppText } from '../components/text/AppText';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LicencesScreen } from '../screens/legal/LicencesScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { AppearanceScreen, LanguageScreen } from '../screens/profile/PreferenceScreens';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { FinishedRoutinesScreen } from '../screens/progress/FinishedRoutinesScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { usePalette } from '../theme/ThemeScope';
import type {
  ExploreStackParams,
  HomeStackParams,
  ProfileStackParams,
  ProgressStackParams,
  TabParams,
} from './params';
import { useStackOptions } from './stackOptions';

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  HomeTab: 'home',
  ExploreTab: 'compass',
  ProgressTab: 'chart',
  ProfileTab: 'person',
} as const;

const Tabs = createBottomTabNavigator<TabParams>();

/** The stack behind a tab. The first of `screens` is its root. */
function createTabStack<Params>(screens: Record<keyof Params, ComponentType>): ComponentType {
  const Stack = createStackNavigator();
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={useStackOptions()}>
        {Object.entries<ComponentType>(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}

const HomeStack = createTabStack<HomeStackParams>({ Home: HomeScreen });
const ExploreStack = createTabStack<ExploreStackParams>({ Explore: ExploreScreen });
const ProgressStack = createTabStack<ProgressStackParams>({
  Progress: ProgressScreen,
  FinishedRoutines: FinishedRoutinesScreen,
});
const ProfileStack = createTabStack<ProfileStackParams>({
  Profile: ProfileScreen,
  EditProfile: EditProfileScreen,
  Appearance: AppearanceScreen,
  Language: LanguageScreen,
  Licences: LicencesScreen,
});

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
        tabBarIcon: ({ focused, color }) => (
          <TabIcon name={TAB_ICONS[route.name]} color={color} isFilled={focused} />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText
            variant={focused ? 'smallStrong' : 'small'}
            color={focused ? 'accent' : 'quiet'}
            maxFontSizeMultiplier={1.15}
          >
            {t(`tabs.${route.name}`)}
          </AppText>
        ),
      })}
    >
      <Tabs.Screen name="HomeTab" component={HomeStack} />
      <Tabs.Screen name="ExploreTab" component={ExploreStack} />
      <Tabs.Screen name="ProgressTab" component={ProgressStack} />
      <Tabs.Screen name="ProfileTab" component={ProfileStack} />
    </Tabs.Navigator>
  );
}
