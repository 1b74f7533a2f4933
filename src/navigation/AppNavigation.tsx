import {
  createStaticNavigation,
  DarkTheme,
  type InitialState,
} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {useAccountPhase, type AccountPhase} from '../hooks/accounts/useAccount';
import {usePlatform} from '../hooks/core/usePlatform';
import {colors} from '../styles/tokens';
import {AppStack} from './AppStack';
import {createLinking, getInitialState} from './linking';
import type {PendingLink} from './usePendingLink';

const Navigation = createStaticNavigation(AppStack);

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.canvas, card: colors.canvas},
};

interface Props {
  pendingLink: PendingLink;
}

function PhaseNavigation({
  pendingLink,
  phase,
}: Props & {phase: AccountPhase}): ReactElement | null {
  const {linkOrigins} = usePlatform();
  const [initialState, setInitialState] = useState<InitialState | null>(null);
  const linking = useMemo(
    () => createLinking(phase, linkOrigins),
    [linkOrigins, phase],
  );

  const loadInitialState = useEffectEvent(async () =>
    setInitialState(getInitialState(linking, await pendingLink.getUrl())),
  );
  const clearOpenedLink = useEffectEvent(() => {
    if (phase === 'active') {
      pendingLink.clear();
    }
  });
  useEffect(() => {
    void loadInitialState();
    return () => clearOpenedLink();
  }, []);

  return (
    initialState && (
      <Navigation
        theme={THEME}
        linking={linking}
        initialState={initialState}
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
