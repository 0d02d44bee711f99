import '../../theme/global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesProvider } from '../../providers/services-provider.jsx';

preventAutoHideAsync();

const routeContext = require.context('../../app');

/** The component that every entry registers, with its server address and device services. */
export function AppRoot({ apiUrl, device }) {
  return (
    <ServicesProvider apiUrl={apiUrl} device={device}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
