import {
  createPathConfigForStaticNavigation,
  findFocusedRoute,
  getStateFromPath,
  type InitialState,
} from '@react-navigation/native';
import {APP_SCHEME} from '../../domain/deployment';
import type {AccountPhase} from '../hooks/accounts/useAccount';
import {AppStack} from './AppStack';

type RouteName = keyof ReactNavigation.RootParamList;
type LinkedState = ReturnType<typeof getStateFromPath>;

interface PhaseLinking {
  enabled: 'auto';
  prefixes: string[];
  config: {initialRouteName: RouteName};
  getStateFromPath(path: string): LinkedState;
}

/** The screen under a linked screen, so that the back button always has a target. */
const FIRST_ROUTE_BY_PHASE: Record<AccountPhase, RouteName> = {
  signedOut: 'SignIn',
  onboarding: 'Onboarding',
  pending_consent: 'ConsentPending',
  suspended: 'Suspended',
  active: 'Tabs',
};

const LINKED_SCREENS =
  createPathConfigForStaticNavigation(AppStack, {}, true) ?? {};

function parsePath(path: string, initialRouteName: RouteName): LinkedState {
  const state = getStateFromPath<Record<string, object>>(path, {
    screens: LINKED_SCREENS,
    initialRouteName,
  });
  const params = (state && findFocusedRoute(state)?.params) ?? {};
  // Firestore throws for an empty document id, and for one that holds a slash.
  const hasInvalidId = Object.entries(params).some(
    ([name, value]) =>
      name.endsWith('Id') &&
      (typeof value !== 'string' || !/^[^/]+$/.test(value)),
  );
  return hasInvalidId ? undefined : state;
}

export function createLinking(
  phase: AccountPhase,
  linkOrigins: string[],
): PhaseLinking {
  const initialRouteName = FIRST_ROUTE_BY_PHASE[phase];
  // Sign-up is not interrupted by a link: it opens when the account is active.
  const acceptsLinks = phase === 'signedOut' || phase === 'active';
  return {
    enabled: 'auto',
    prefixes: acceptsLinks ? [`${APP_SCHEME}://`, ...linkOrigins] : [],
    // Without this, a link that reaches the running app resets the stack and every form in it.
    config: {initialRouteName},
    getStateFromPath: path => parsePath(path, initialRouteName),
  };
}

/** Returns the state that opens `url`, or the first screen alone if `linking` does not accept it. */
export function getInitialState(
  linking: PhaseLinking,
  url: string | null,
): InitialState {
  const prefix = linking.prefixes.find(candidate => url?.startsWith(candidate));
  const state =
    url && prefix
      ? linking.getStateFromPath(url.slice(prefix.length))
      : undefined;
  return state ?? {routes: [{name: linking.config.initialRouteName}]};
}
