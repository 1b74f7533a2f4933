import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import {AppState} from 'react-native';
import {SECOND_MS} from '../../../domain/time';
import type {Platform} from '../../platform/types';

const PROBE_INTERVAL_MS = 3 * SECOND_MS;
const PROBE_TIMEOUT_MS = 10 * SECOND_MS;

async function isServerReachable(publicUrl: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  return fetch(`${publicUrl}/health`, {signal: controller.signal})
    .then(
      response => response.status === 204,
      () => false,
    )
    .finally(() => clearTimeout(timer));
}

/**
 * The SDK hears of a new connection only in a browser. On a phone it would wait
 * out a back-off of up to a minute, and fail every read until then.
 */
async function restartStreams(db: Firestore): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

/**
 * Keeps TanStack Query's online and focus state current, and returns a function
 * that stops. NetInfo is unreliable at launch and after resume, so its events
 * only start a probe of our own server, whose result decides.
 */
export function monitorConnectivity({
  publicUrl,
  firebase,
  crashReporter,
}: Platform): () => void {
  let previousConnectionType: string | null = null;
  let isProbing = false;
  const probeServer = async (): Promise<void> => {
    if (!isProbing) {
      isProbing = true;
      onlineManager.setOnline(await isServerReachable(publicUrl));
      isProbing = false;
    }
  };

  NetInfo.configure({
    reachabilityUrl: `${publicUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(({isConnected, type}) => {
    const hasTypeChanged = type !== (previousConnectionType ?? type);
    previousConnectionType = type;
    if (isConnected && hasTypeChanged) {
      restartStreams(firebase.db).then(probeServer, crashReporter.reportError);
    } else if (
      isConnected !== null &&
      isConnected !== onlineManager.isOnline()
    ) {
      void probeServer();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });
  const interval = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      void probeServer();
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    clearInterval(interval);
  };
}
