import { AUSTIN } from '../support/fixtures.mjs';

const MS_PER_HOUR = 3_600_000;
/** The temperature rises 1 °F for each hour away from this one. */
const COOLEST_HOUR_OF_DAY = 3;

function listForecastHours() {
  const startMs = Math.ceil(Date.now() / MS_PER_HOUR) * MS_PER_HOUR;
  return Array.from({ length: 48 }, (_, index) => {
    const date = new Date(startMs + index * MS_PER_HOUR);
    return {
      time: date.toISOString(),
      tempF: 70 + Math.abs(date.getHours() - COOLEST_HOUR_OF_DAY),
      dewF: 60,
    };
  });
}

/** A fake of the server's three weather routes. */
export const WEATHER_ROUTES = {
  'GET /weather': () => ({
    tempF: 84.3,
    dewF: 67.6,
    placeName: AUSTIN.name,
    attribution: 'Sample weather',
  }),
  'GET /forecast': listForecastHours,
  'GET /places': ({ params }) => (AUSTIN.name.startsWith(params.q) ? [AUSTIN] : []),
};
