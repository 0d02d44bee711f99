import { useState } from 'react';
import { buildFetchedConditions } from '../../domain/conditions.js';
import { formatAge, formatConditionsOrigin } from '../../domain/conditions-format.js';
import { listUpcomingHours } from '../../domain/forecast.js';
import { joinDetails } from '../../domain/text.js';
import { useNow } from '../../hooks/use-now.js';
import { useConditionsStore } from '../../store/conditions-store.js';
import { AppText } from '../shared/app-text.jsx';
import { SheetBody } from '../shared/sheet-content.jsx';
import { ConditionsFooter } from './conditions-footer.jsx';
import { FailureNotice } from './failure-notice.jsx';
import { ForecastPicker } from './forecast-picker.jsx';
import { HeatAdvice } from './heat-advice.jsx';
import { HeatSummary } from './heat-summary.jsx';
import { ManualPanel } from './manual-panel.jsx';
import { SlowdownCard } from './slowdown-card.jsx';

/** Previews a weather `report`, or falls back to manual entry after a failure with none. */
export function ReportPanel({ source, report, failure, isFetching, retryFetch, placeAction }) {
  const nowMs = useNow();
  const adoptedHour = useConditionsStore((state) => state.conditions?.forecastHour);
  const [selectedTime, setSelectedTime] = useState(adoptedHour);

  const failureNotice = failure && (
    <FailureNotice
      failure={failure}
      cacheAge={report && formatAge(report.fetchedAt, nowMs)}
      onRetry={retryFetch}
    />
  );
  if (!report && failure) {
    return (
      <ManualPanel
        header={
          <>
            {failureNotice}
            {placeAction}
          </>
        }
      />
    );
  }
  if (!report) {
    return (
      <>
        <SheetBody>
          <HeatSummary caption="Getting the weather…" isLoading action={placeAction} />
        </SheetBody>
        <ConditionsFooter conditions={null} />
      </>
    );
  }

  const hours = source === 'now' ? [] : listUpcomingHours(report.hours, nowMs);
  const defaultHour = source === 'forecast' ? hours[0] : undefined;
  const selectedHour = hours.find(({ time }) => time === selectedTime) ?? defaultHour;
  const conditions = buildFetchedConditions(source, report, selectedHour);
  const updateLabel = isFetching ? 'updating…' : `updated ${formatAge(report.fetchedAt, nowMs)}`;

  return (
    <>
      <SheetBody>
        {failureNotice}
        <HeatSummary
          reading={conditions}
          icon="map-marker"
          caption={joinDetails(formatConditionsOrigin(conditions), updateLabel)}
          isLoading={isFetching}
          action={placeAction}
        />
        {hours.length > 0 ? (
          <ForecastPicker
            hours={hours}
            selectedHour={selectedHour}
            allowsNow={source === 'search'}
            nowMs={nowMs}
            onSelect={(hour) => setSelectedTime(hour?.time)}
          >
            <HeatAdvice reading={conditions} />
          </ForecastPicker>
        ) : (
          <>
            <HeatAdvice reading={conditions} />
            <SlowdownCard reading={conditions} />
          </>
        )}
        <AppText variant="caption" tone="muted" className="text-center">
          {report.attribution}
        </AppText>
      </SheetBody>
      <ConditionsFooter conditions={conditions} report={report} />
    </>
  );
}
