import { roundCoordinates, roundReading, weatherReportSchema } from '../domain/conditions.js';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Weather']>} */
async function fetchWeather(api, params) {
  return (await api.get('/weather', { params })).data;
}

/** @returns {Promise<Schemas['ForecastHour'][]>} */
async function fetchForecast(api, params) {
  return (await api.get('/forecast', { params })).data;
}

/** Fetches the current weather and forecast for `location`: `{ lat, lon, name? }`. */
export async function fetchWeatherReport(api, location) {
  const coordinates = roundCoordinates(location);
  const [weather, hours] = await Promise.all([
    fetchWeather(api, coordinates),
    fetchForecast(api, coordinates),
  ]);
  const report = {
    ...coordinates,
    placeName: location.name ?? weather.placeName,
    attribution: weather.attribution,
    fetchedAt: new Date().toISOString(),
    current: weather,
    hours,
  };
  // Validation precedes rounding, which would turn a null temperature into 0.
  weatherReportSchema.validateSync(report, { strict: true });
  return {
    ...report,
    current: roundReading(weather),
    hours: hours.map((hour) => ({ time: hour.time, ...roundReading(hour) })),
  };
}
