import 'expo/virtual/streams';
import {registerRootComponent} from 'expo';
import {NativeModules} from 'react-native';
import App from '../../App';
import {createNativePlatform} from '../../src/platform/native';
import {createFirebaseClients} from '../../src/platform/native/firebase';
import {connectEmulators, FIREBASE_OPTIONS} from '../connectEmulators';
import {DEFAULT_APP_PORT, getFunctionUrl, getPorts} from '../environment';

// The emulators listen on Metro's host, at the ports after Metro's.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const ports = getPorts(Number(metroUrl.port) - DEFAULT_APP_PORT);
const firebase = createFirebaseClients(FIREBASE_OPTIONS);
connectEmulators(firebase, ports, metroUrl.hostname);

const platform = createNativePlatform(
  firebase,
  getFunctionUrl(ports, 'web', metroUrl.hostname),
  {reportError: error => console.error(error)},
);

registerRootComponent(() => <App platform={platform} />);
