import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { AppRoot } from '../components/shell/app-root.jsx';
import { API_URL } from '../config/env.js';
import { nativeDevice } from '../services/device/index.js';
import { browserStandIns } from './stand-ins/browser-device.js';

/** A phone reaches the server at the host that serves its bundle, not at `localhost`. */
function getReachableApiUrl() {
  const bundlerHost = Constants.expoConfig.hostUri?.split(':')[0];
  return bundlerHost ? API_URL.replace('localhost', bundlerHost) : API_URL;
}

const apiUrl = getReachableApiUrl();
const device = Platform.OS === 'web' ? { ...nativeDevice, ...browserStandIns } : nativeDevice;

registerRootComponent(() => <AppRoot apiUrl={apiUrl} device={device} />);
