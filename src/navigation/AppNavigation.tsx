import {
  createPathConfigForStaticNavigation,
  createStaticNavigation,
  DarkTheme,
  getStateFromPath,
  type InitialState,
} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {APP_SCHEME} from '../../domain/deployment';
import {useAccountPhase, type AccountPhase} from '../hooks/accounts/useAccount';
import {usePlatform} from '../hooks/core/usePlatform';
import {colors} from '../styles/tokens';
import {AppStack} from './AppStack';
import type {PendingLink} from './usePendingLink';

const Navigation = createStaticNavigation(AppStack);

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.canvas, card: colors.canvas},
};

/** The screen under a linked screen, so that the back button always has a target. */
const FIRST_ROUTE_BY_PHASE: Record<AccountPhase, string> = {
  signedOut: 'SignIn',
  onboarding: 'Onboarding',
  pending_consent: 'ConsentPending',
  suspended: 'Suspended',
  active: 'Tabs',
};

const LINKED_SCREENS =
  createPathConfigForStaticNavigation(AppStack, {}, true) ?? {};

function parsePath(
  path: string,
  phase: AccountPhase,
): ReturnType<typeof getStateFromPath> {
  return getStateFromPath<Record<string, object>>(path, {
    screens: LINKED_SCREENS,
    initialRouteName: FIRST_ROUTE_BY_PHASE[phase],
  });
}

interface Props {
  pendingLink: PendingLink;
}

function PhaseNavigation({
  pendingLink,
  phase,
}: Props & {phase: AccountPhase}): ReactElement | null {
  const {linkOrigins} = usePlatform();
  const [start, setStart] = useState<{state: InitialState | undefined} | null>(
    null,
  );
  const linking = useMemo(
    () => ({
      enabled: 'auto' as const,
      prefixes: [`${APP_SCHEME}://`, ...linkOrigins],
      getStateFromPath: (path: string) => parsePath(path, phase),
    }),
    [linkOrigins, phase],
  );

  const resolveStart = useEffectEvent(async () => {
    // Sign-up is not interrupted by the link: it opens when the account is active.
    const acceptsLink = phase === 'signedOut' || phase === 'active';
    const url = (acceptsLink && (await pendingLink.getUrl())) || '';
    const prefix = linking.prefixes.find(candidate =>
      url.startsWith(candidate),
    );
    const state = prefix
      ? parsePath(url.slice(prefix.length), phase)
      : undefined;
    setStart({state: state ?? {routes: [{name: FIRST_ROUTE_BY_PHASE[phase]}]}});
  });
  const clearOpenedLink = useEffectEvent(() => {
    if (phase === 'active') {
      pendingLink.clear();
    }
  });
  useEffect(() => {
    void resolveStart();
    return () => clearOpenedLink();
  }, []);

  return (
    start && (
      <Navigation
        theme={THEME}
        linking={linking}
        initialState={start.state}
        documentTitle={{enabled: false}}
      />
    )
  );
}

/** Starts a new navigation history whenever the account enters another phase. */
export default function AppNavigation({pendingLink}: Props): ReactElement {
  const phase = useAccountPhase();
  return (
    <PhaseNavigation key={phase} phase={phase} pendingLink={pendingLink} />
  );
}
