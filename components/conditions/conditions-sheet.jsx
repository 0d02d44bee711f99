import { useState } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/use-is-offline.js';
import { useLocationPermission } from '../../hooks/use-location-permission.js';
import { useConditionsStore } from '../../store/conditions-store.js';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { CloseSheetContext } from './conditions-footer.jsx';
import { FailureNotice } from './failure-notice.jsx';
import { LocationDeniedNotice, LocationPanel } from './location-panel.jsx';
import { ManualPanel } from './manual-panel.jsx';
import { SearchPanel } from './search-panel.jsx';

const MODES = [
  { value: 'now', label: 'Now' },
  { value: 'forecast', label: 'Practice time' },
  { value: 'search', label: 'Search' },
  { value: 'manual', label: 'Manual' },
];

const needsLocation = (mode) => mode === 'now' || mode === 'forecast';

function ConditionsModes() {
  const currentSource = useConditionsStore((state) => state.conditions?.source);
  const isOffline = useIsOffline();
  const { permission, requestPermission } = useLocationPermission();
  const [selectedMode, setSelectedMode] = useState(currentSource);

  const isLocationDenied = permission === 'denied' || permission === 'blocked';
  const preferredMode = selectedMode ?? (isOffline ? 'manual' : 'now');
  const mode = isLocationDenied && needsLocation(preferredMode) ? 'search' : preferredMode;
  const options = MODES.map((option) => ({
    ...option,
    disabled: isLocationDenied && needsLocation(option.value),
  }));

  function selectMode(nextMode) {
    setSelectedMode(nextMode);
    if (needsLocation(nextMode) && permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <View className="px-4 pb-3">
        <SegmentedControl
          label="Weather source"
          options={options}
          value={mode}
          onChange={selectMode}
        />
      </View>
      {needsLocation(mode) && (
        <LocationPanel
          source={mode}
          permission={permission}
          onRequestPermission={requestPermission}
          onSelectMode={selectMode}
        />
      )}
      {mode === 'search' && (
        <SearchPanel
          notice={
            isLocationDenied && (
              <LocationDeniedNotice
                permission={permission}
                onRequestPermission={requestPermission}
              />
            )
          }
          onSelectMode={selectMode}
        />
      )}
      {mode === 'manual' && (
        <ManualPanel
          header={isOffline && !currentSource && <FailureNotice failure="offline" />}
          onEdit={() => setSelectedMode('manual')}
        />
      )}
    </>
  );
}

export function ConditionsSheet({ onClose }) {
  return (
    <Sheet title="Conditions" isTall onClose={onClose}>
      <CloseSheetContext value={onClose}>
        <ConditionsModes />
      </CloseSheetContext>
    </Sheet>
  );
}
