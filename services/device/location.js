import * as Location from 'expo-location';
import { Linking } from 'react-native';

/** @returns {'granted' | 'undetermined' | 'denied' | 'blocked'} */
function getPermissionState({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export async function getPermission() {
  return getPermissionState(await Location.getForegroundPermissionsAsync());
}

export async function requestPermission() {
  return getPermissionState(await Location.requestForegroundPermissionsAsync());
}

export async function getPosition() {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return { lat: coords.latitude, lon: coords.longitude };
}

export async function openSettings() {
  await Linking.openSettings();
}
