import { registerRootComponent } from 'expo';
import { AppRoot } from './components/shell/app-root.jsx';
import { API_URL } from './config/env.js';
import { nativeDevice } from './services/device/index.js';

registerRootComponent(() => <AppRoot apiUrl={API_URL} device={nativeDevice} />);
