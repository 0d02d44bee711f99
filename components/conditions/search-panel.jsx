import { useState } from 'react';
import { normalizeLine } from '../../domain/text.js';
import { useIsOffline } from '../../hooks/use-is-offline.js';
import { usePlaceSearch } from '../../hooks/use-place-search.js';
import { usePlaceReport } from '../../hooks/use-weather-report.js';
import { useConditionsStore } from '../../store/conditions-store.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { SkeletonRows } from '../feedback/skeleton-rows.jsx';
import { SearchField } from '../forms/search-field.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { RowGroup } from '../shared/card.jsx';
import { Icon } from '../shared/icon.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { SheetBody } from '../shared/sheet-content.jsx';
import { ReportPanel } from './report-panel.jsx';

const MAX_QUERY_LENGTH = 100;

const getPlace = ({ placeName, lat, lon }) => ({ name: placeName, lat, lon });

function PlaceRows({ places, icon, onSelect }) {
  return (
    <RowGroup>
      {places.map((place) => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lon}`}
          title={place.name}
          leading={<Icon name={icon} size={22} />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}

function SearchResults({ text, onSelect, onSelectMode }) {
  const isOffline = useIsOffline();
  const { places, isError, retrySearch } = usePlaceSearch(text);

  if (isError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="muted"
        title={isOffline ? 'You’re offline' : 'Search isn’t answering'}
        message="You can still enter the weather by hand."
      >
        <Button label="Enter by hand" onPress={() => onSelectMode('manual')} />
        <Button label="Try again" variant="secondary" onPress={retrySearch} />
      </EmptyState>
    );
  }
  if (!places) return <SkeletonRows label="Searching" rowCount={3} />;
  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        tone="muted"
        title="No town found"
        message="Check the spelling, or try a ZIP code or a larger town nearby."
      />
    );
  }
  return <PlaceRows places={places} icon="map-marker-outline" onSelect={onSelect} />;
}

function PlaceReport({ place, onChangePlace }) {
  const placeAction = (
    <Button label="Change town" size="small" variant="text" onPress={onChangePlace} />
  );
  return <ReportPanel source="search" placeAction={placeAction} {...usePlaceReport(place)} />;
}

/** The Search mode: a town search, then the chosen town's weather. */
export function SearchPanel({ notice, onSelectMode }) {
  const conditions = useConditionsStore((state) => state.conditions);
  const searchReport = useConditionsStore((state) => state.searchReport);
  const [place, setPlace] = useState(conditions?.source === 'search' ? getPlace(conditions) : null);
  const [text, setText] = useState('');

  if (place) return <PlaceReport place={place} onChangePlace={() => setPlace(null)} />;

  return (
    <SheetBody>
      <SearchField
        label="City or ZIP code"
        autoCapitalize="words"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {normalizeLine(text) === '' ? (
        <>
          <AppText variant="caption" tone="muted">
            For example “Austin”, “Portland, ME” or “78701”.
          </AppText>
          {searchReport && (
            <PlaceRows places={[getPlace(searchReport)]} icon="history" onSelect={setPlace} />
          )}
          {notice}
        </>
      ) : (
        <SearchResults text={text} onSelect={setPlace} onSelectMode={onSelectMode} />
      )}
    </SheetBody>
  );
}
