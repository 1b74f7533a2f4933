import 'expo/virtual/streams';
import {registerRootComponent} from 'expo';
import {NativeModules} from 'react-native';
import App from '../../App';
import {createNativePlatform} from '../../src/platform/native';
import {createFirebaseClients} from '../../src/platform/native/firebase';
import type {Platform} from '../../src/platform/types';
import {connectEmulators, FIREBASE_OPTIONS} from '../connectEmulators';
import {DEFAULT_APP_PORT, getFunctionUrl, getPorts} from '../environment';
import {createFixedTokenGateway} from '../pushGateway';
import {localMediaStore} from './localMediaStore';

/** Set to true to copy media into the app's Documents directory instead of uploading it. */
const USES_LOCAL_MEDIA_STORE = false;

// The emulators listen on Metro's host, at the ports after Metro's.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const ports = getPorts(Number(metroUrl.port) - DEFAULT_APP_PORT);
const firebase = createFirebaseClients(FIREBASE_OPTIONS);
connectEmulators(firebase, ports, metroUrl.hostname);

const nativePlatform = createNativePlatform(
  firebase,
  getFunctionUrl(ports, 'web', metroUrl.hostname),
  {reportError: error => console.error(error)},
);
const {media, notices} = nativePlatform;
const platform: Platform = {
  ...nativePlatform,
  media: USES_LOCAL_MEDIA_STORE ? {...media, store: localMediaStore} : media,
  notices: {
    ...notices,
    pushGateway: createFixedTokenGateway(notices.pushGateway),
  },
};

registerRootComponent(() => <App platform={platform} />);
