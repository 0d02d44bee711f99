import { Notice } from '../feedback/notice.jsx';
import { Button } from '../shared/button.jsx';

const FAILURES = {
  offline: {
    icon: 'cloud-off-outline',
    title: 'You’re offline',
    advice: 'Enter the weather by hand.',
  },
  position: {
    icon: 'crosshairs-off',
    title: 'Couldn’t find your location',
    advice: 'Check that location is turned on, search for a town, or enter the weather by hand.',
  },
  weather: {
    icon: 'weather-cloudy-alert',
    title: 'Couldn’t get the weather',
    advice: 'Try again, or enter it by hand.',
  },
};

/** Explains a failed weather fetch. `cacheAge` is the age of the report shown instead, if any. */
export function FailureNotice({ failure, cacheAge, onRetry }) {
  const { icon, title, advice } = FAILURES[failure];
  return (
    <Notice
      variant="warning"
      icon={icon}
      title={title}
      message={cacheAge ? `Showing the weather from ${cacheAge}.` : advice}
    >
      {failure !== 'offline' && (
        <Button
          label="Try again"
          icon="refresh"
          size="small"
          variant="secondary"
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}
