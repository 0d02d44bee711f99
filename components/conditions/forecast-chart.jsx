import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatClockHour } from '../../domain/conditions-format.js';
import { calculateHeat, calculateHeatScore } from '../../domain/heat.js';
import { useTheme } from '../../providers/theme-provider.jsx';
import { AppText } from '../shared/app-text.jsx';

const AXIS_LABEL_POSITIONS = [0, 1 / 3, 2 / 3, 1];
/** The bars start this far below the lowest score, so that the coolest hour has a visible bar. */
const BASELINE_OFFSET = 25;

/** Labels evenly spaced `hours`, with the weekday where the day changes. */
function listAxisLabels(hours) {
  const indexes = AXIS_LABEL_POSITIONS.map((position) => Math.round(position * (hours.length - 1)));
  const times = [...new Set(indexes)].map((index) => hours[index].time);
  return times.map((time, index) => {
    const isNewDay = index > 0 && !isSameDay(time, times[index - 1]);
    return { time, label: (isNewDay ? format(time, 'EEE ') : '') + formatClockHour(time) };
  });
}

/** One bar per forecast hour. A tap or a horizontal drag selects the hour under the finger. */
export function ForecastChart({ hours, selectedHour, onSelect }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const scores = hours.map(calculateHeatScore);
  const minScore = Math.min(...scores);
  const maxScore = Math.max(...scores);
  const baseline = minScore - BASELINE_OFFSET;

  function selectHourAt({ x }) {
    const hour = hours[Math.floor((x / width) * hours.length)];
    if (hour) onSelect(hour);
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(selectHourAt),
    Gesture.Tap().runOnJS(true).onEnd(selectHourAt),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Heat score by hour, from ${minScore} to ${maxScore}`}
      className="gap-1.5"
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          className="h-24 flex-row items-end gap-[1.5px]"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {hours.map((hour) => {
            const { score, level } = calculateHeat(hour);
            const height = `${((score - baseline) / (maxScore - baseline)) * 100}%`;
            return (
              <View
                key={hour.time}
                className={`flex-1 rounded-full ${hour === selectedHour ? 'z-10' : 'opacity-80'}`}
                style={{ height, backgroundColor: colors[`${level}Fill`] }}
              >
                {hour === selectedHour && (
                  <View className="absolute -inset-[3px] rounded-full border-2 border-text" />
                )}
              </View>
            );
          })}
        </View>
      </GestureDetector>
      <View className="flex-row justify-between">
        {listAxisLabels(hours).map(({ time, label }) => (
          <AppText key={time} variant="axis" tone="muted">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
