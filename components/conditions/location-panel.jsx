import { useLocationReport } from '../../hooks/use-weather-report.js';
import { useDevice } from '../../providers/services-provider.jsx';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Notice } from '../feedback/notice.jsx';
import { Button } from '../shared/button.jsx';
import { SheetBody } from '../shared/sheet-content.jsx';
import { ReportPanel } from './report-panel.jsx';

function LocationReport({ source }) {
  return <ReportPanel key={source} source={source} {...useLocationReport()} />;
}

/** The Now and Practice time modes. */
export function LocationPanel({ source, permission, onRequestPermission, onSelectMode }) {
  if (permission === null) return null;
  if (permission === 'granted') return <LocationReport source={source} />;

  return (
    <SheetBody>
      <EmptyState
        icon="crosshairs-gps"
        title="Weather where you run"
        message="Your location is rounded to about 1 km and used only to get the weather and the town name."
      >
        <Button label="Use my location" onPress={onRequestPermission} />
        <Button
          label="Search for a town"
          variant="secondary"
          onPress={() => onSelectMode('search')}
        />
      </EmptyState>
    </SheetBody>
  );
}

export function LocationDeniedNotice({ permission, onRequestPermission }) {
  const { location } = useDevice();
  const action =
    permission === 'blocked'
      ? { label: 'Open settings', onPress: location.openSettings }
      : { label: 'Allow location', onPress: onRequestPermission };

  return (
    <Notice
      icon="crosshairs-off"
      title="Location isn’t allowed"
      message="Search for a town, or enter the weather by hand."
    >
      <Button size="small" variant="accent" {...action} />
    </Notice>
  );
}
