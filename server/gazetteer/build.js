// Writes the files under ../assets/gazetteer/. The README there describes their columns.

import { readPlaces } from './places.js';
import { formatSuffix, getCountryNames, getRegionNames } from './regions.js';
import { writeAsset } from './tsv.js';
import { readZipCodes } from './zip-codes.js';

const LIST_SEPARATOR = '|';

function buildRegionRow(regionCode) {
  const [countryCode] = regionCode.split('.');
  return [
    countryCode,
    getCountryNames(countryCode).join(LIST_SEPARATOR),
    getRegionNames(regionCode).join(LIST_SEPARATOR),
  ];
}

/** `places` must be in descending order of population. */
function buildPlaceRows(places, regionCodes) {
  const regionIndexes = mapToIndexes(regionCodes);
  const seenNames = new Set();
  return places.map((place) => {
    const nameWithCountry = `${place.name}, ${place.countryCode}`;
    const hasLargerNamesake = seenNames.has(nameWithCountry);
    seenNames.add(nameWithCountry);
    return [
      place.name,
      formatSuffix(place.regionCode, hasLargerNamesake),
      regionIndexes.get(place.regionCode),
      ...formatPoint(place),
      place.population,
      place.isTown,
      place.aliases.join(LIST_SEPARATOR),
    ];
  });
}

function buildZipCodeRows(zipCodes, places) {
  const placeIndexes = mapToIndexes(places);
  return zipCodes
    .toSorted((a, b) => Number(a.code) - Number(b.code))
    .map((zipCode) => [zipCode.code, placeIndexes.get(zipCode.place), ...formatPoint(zipCode)]);
}

/** Two decimals are about 1 km, the precision at which the server requests weather. */
function formatPoint({ lat, lon }) {
  return [lat.toFixed(2), lon.toFixed(2)];
}

function mapToIndexes(items) {
  return new Map(items.map((item, index) => [item, index]));
}

const geoNamesPlaces = readPlaces();
const { zipCodes, postalTowns } = readZipCodes(geoNamesPlaces);
const places = [...geoNamesPlaces, ...postalTowns].sort((a, b) => b.population - a.population);
const regionCodes = [...new Set(places.map((place) => place.regionCode))].sort();

writeAsset('regions', regionCodes.map(buildRegionRow));
writeAsset('places', buildPlaceRows(places, regionCodes));
writeAsset('zip-codes', buildZipCodeRows(zipCodes, places));
