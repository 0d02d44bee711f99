import { startHttpServer } from './http-server.mjs';

export const SAMPLE_WEATHER_ATTRIBUTION = 'Sample weather';

const SECONDS_PER_HOUR = 3600;
const FORECAST_HOUR_COUNT = 50;
const HOTTEST_HOUR_OF_DAY = 16;
const UNITS = { temperature_2m: '°F', dew_point_2m: '°F' };

/** From −1 before dawn to 1 in the afternoon, in this machine's time zone. */
function getDailyCycle(unixTime) {
  const hourOfDay = new Date(unixTime * 1000).getHours();
  return Math.cos(((hourOfDay - HOTTEST_HOUR_OF_DAY) / 24) * 2 * Math.PI);
}

function buildForecast() {
  const startTime = Math.floor(Date.now() / 1000 / SECONDS_PER_HOUR) * SECONDS_PER_HOUR;
  const times = Array.from(
    { length: FORECAST_HOUR_COUNT },
    (_, index) => startTime + index * SECONDS_PER_HOUR,
  );
  return {
    current_units: UNITS,
    hourly_units: UNITS,
    current: { time: startTime, interval: 900, temperature_2m: 84, dew_point_2m: 68 },
    hourly: {
      time: times,
      temperature_2m: times.map((time) => 80 + 15 * getDailyCycle(time)),
      dew_point_2m: times.map((time) => 65 + 6 * getDailyCycle(time)),
    },
  };
}

/** Serves the same humid summer day for every location, in Open-Meteo's format. */
export function startSampleWeather() {
  return startHttpServer((_request, response) => {
    response.setHeader('content-type', 'application/json').end(JSON.stringify(buildForecast()));
  });
}
