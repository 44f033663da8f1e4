import { createStackNavigator } from '@react-navigation/stack';
import { View } from 'react-native';
import { isOnboarded, type User } from '@glowstep/core/contract/profile';
import { useScreenInsets } from '../components/layout/useScreenInsets';
import { QueryContent } from '../components/states/QueryContent';
import { ErrorBoundary } from '../errors/ErrorBoundary';
import { useQueryErrorReports } from '../errors/useQueryErrorReports';
import { useAccount } from '../provider/AccountContext';
import { useAdapters } from '../provider/AdaptersContext';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { PrivacyScreen, TermsScreen } from '../screens/legal/LegalScreens';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { RoutineDetailScreen } from '../screens/routine/RoutineDetailScreen';
import { usePurchaseSync } from '../services/entitlement';
import { useUser } from '../services/profile';
import { deferScreen } from './deferredScreens';
import { SIGNED_IN_LINKING, SIGNED_OUT_LINKING } from './linking';
import { NavigationRoot } from './NavigationRoot';
import type { RootStackParams } from './params';
import { useModalOptions, useStackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParams>();

const PracticeScreen = deferScreen('PracticeScreen');
const WholeRoutineScreen = deferScreen('WholeRoutineScreen');

const LEGAL_SCREENS = (
  <>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
  </>
);

const STUDIO_SCREENS = (
  <>
    <Stack.Screen name="Studio" component={deferScreen('StudioScreen')} />
    <Stack.Screen name="StudioRoutineForm" component={deferScreen('StudioRoutineFormScreen')} />
    <Stack.Screen name="StudioRoutine" component={deferScreen('StudioRoutineScreen')} />
    <Stack.Screen name="StudioChapter" component={deferScreen('StudioChapterScreen')} />
    {/* The back swipe would compete with scrolling the timeline. */}
    <Stack.Screen
      name="StudioTimeline"
      component={deferScreen('StudioTimelineScreen')}
      options={{ gestureEnabled: false }}
    />
  </>
);

function SignedOutNavigator() {
  return (
    <NavigationRoot linking={SIGNED_OUT_LINKING}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} initialParams={{ email: '' }} />
        {LEGAL_SCREENS}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function SignedInNavigator({ user }: { user: User }) {
  const { crashReporter } = useAdapters();
  const modalOptions = useModalOptions();
  usePurchaseSync();
  return (
    <NavigationRoot linking={SIGNED_IN_LINKING}>
      <Stack.Navigator
        screenOptions={useStackOptions()}
        screenLayout={({ children, route }) => (
          <ErrorBoundary
            crashReporter={crashReporter}
            hasBackButton={route.name !== 'Tabs' && route.name !== 'Onboarding'}
          >
            {children}
          </ErrorBoundary>
        )}
      >
        {isOnboarded(user) ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RoutineDetail" component={RoutineDetailScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} options={modalOptions} />
            {/* The back swipe would compete with dragging the loop markers. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="Practice" component={PracticeScreen} />
              <Stack.Screen name="WholeRoutine" component={WholeRoutineScreen} />
            </Stack.Group>
            {user.isEditor && STUDIO_SCREENS}
            {LEGAL_SCREENS}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function ProfileGate() {
  const userQuery = useUser();
  const insets = useScreenInsets();
  return (
    <View className="flex-1" style={userQuery.data ? undefined : insets}>
      <QueryContent query={userQuery}>{(user) => <SignedInNavigator user={user} />}</QueryContent>
    </View>
  );
}

export function RootNavigator() {
  useQueryErrorReports();
  return useAccount().userId ? <ProfileGate /> : <SignedOutNavigator />;
}
