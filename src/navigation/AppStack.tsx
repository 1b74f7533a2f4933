import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Fragment} from 'react';
import NoticesProvider from '../components/app/NoticesProvider';
import {
  useAccountPhase,
  useOptionalAccount,
  type AccountPhase,
} from '../hooks/accounts/useAccount';
import SignInScreen from '../screens/auth/SignInScreen';
import ConsentPendingScreen from '../screens/setup/ConsentPendingScreen';
import OnboardingScreen from '../screens/setup/OnboardingScreen';
import {MainTabs} from './MainTabs';
import {announcementsRoutes} from './routes/announcements';
import {blocksRoutes} from './routes/blocks';
import {clubsRoutes} from './routes/clubs';
import {endorsementsRoutes} from './routes/endorsements';
import {feedRoutes} from './routes/feed';
import {matchesRoutes} from './routes/matches';
import {messagesRoutes} from './routes/messages';
import {moderationRoutes} from './routes/moderation';
import {noticesRoutes} from './routes/notices';
import {profilesRoutes} from './routes/profiles';
import {settingsRoutes} from './routes/settings';

function createPhaseCondition(phase: AccountPhase): () => boolean {
  return function useIsPhase() {
    return useAccountPhase() === phase;
  };
}

function useHasAccount(): boolean {
  return useOptionalAccount() !== null;
}

export const AppStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  layout: ({children}) => <NoticesProvider>{children}</NoticesProvider>,
  // Navigating to the current screen with other parameters must not keep its state.
  screenLayout: ({route, children}) => (
    <Fragment
      key={route.name === 'Tabs' ? route.key : JSON.stringify(route.params)}>
      {children}
    </Fragment>
  ),
  groups: {
    SignedOut: {
      if: createPhaseCondition('signedOut'),
      screens: {SignIn: SignInScreen},
    },
    Onboarding: {
      if: createPhaseCondition('onboarding'),
      screens: {Onboarding: OnboardingScreen},
    },
    PendingConsent: {
      if: createPhaseCondition('pending_consent'),
      screens: {ConsentPending: ConsentPendingScreen},
    },
    Suspended: {
      if: createPhaseCondition('suspended'),
      screens: moderationRoutes.suspended,
    },
    Active: {
      if: createPhaseCondition('active'),
      screens: {
        Tabs: MainTabs,
        ...announcementsRoutes.active,
        ...blocksRoutes.active,
        ...clubsRoutes.active,
        ...endorsementsRoutes.active,
        ...feedRoutes.active,
        ...matchesRoutes.active,
        ...messagesRoutes.active,
        ...moderationRoutes.active,
        ...noticesRoutes.active,
        ...profilesRoutes.active,
        ...settingsRoutes.active,
      },
    },
    AnyAccount: {if: useHasAccount, screens: settingsRoutes.anyAccount},
    Public: {
      screens: {
        ...clubsRoutes.public,
        ...profilesRoutes.public,
        ...settingsRoutes.public,
      },
    },
  },
});

type AppParamList = StaticParamList<typeof AppStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
