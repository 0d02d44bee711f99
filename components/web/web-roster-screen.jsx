import { PortalProvider } from '@gorhom/portal';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { usePublishedRoster } from '../../hooks/use-published-roster.js';
import { ServicesProvider, useApi, useDevice } from '../../providers/services-provider.jsx';
import { getRosterPath } from '../../services/rosters.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { SkeletonRows } from '../feedback/skeleton-rows.jsx';
import { LinkFailure } from '../import-export/link-failure.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BrowserTimePicker } from './browser-time-picker.jsx';
import { RosterViewer } from './roster-viewer.jsx';
import { UnitsButton } from './units-button.jsx';

function RosterLinks({ slug }) {
  const fileUrl = useApi().getUri({ url: getRosterPath(slug) });
  return (
    <ButtonRow>
      <Button
        label="Roster file"
        icon="download"
        variant="secondary"
        role="link"
        href={fileUrl}
        hrefAttrs={{ download: 'dewsplit-roster.json' }}
      />
      <Button label="Open in Dewsplit" icon="cellphone" role="link" href={`dewsplit://r/${slug}`} />
    </ButtonRow>
  );
}

function PublishedRoster() {
  const { slug } = useLocalSearchParams();
  const { athletes, error, isLive, retryFetch } = usePublishedRoster(slug);

  if (athletes?.length > 0) {
    return (
      <Screen actions={<UnitsButton />} footer={<RosterLinks slug={slug} />}>
        <RosterViewer athletes={athletes} isLive={isLive} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenBody>
        {athletes && (
          <EmptyState
            icon="account-group"
            title="No athletes yet"
            message="They appear here when the coach updates this link."
          />
        )}
        {!athletes && error && <LinkFailure error={error} onRetry={retryFetch} />}
        {!athletes && !error && <SkeletonRows label="Loading the roster" rowCount={8} />}
      </ScreenBody>
    </Screen>
  );
}

/** The web version. Its subtree, sheets included, gets only services that work in a browser. */
export function WebRosterScreen() {
  const apiUrl = useApi().defaults.baseURL;
  const { location } = useDevice();
  const device = useMemo(() => ({ location, TimePicker: BrowserTimePicker }), [location]);
  return (
    <ServicesProvider apiUrl={apiUrl} device={device}>
      <PortalProvider>
        <PublishedRoster />
      </PortalProvider>
    </ServicesProvider>
  );
}
