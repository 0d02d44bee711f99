import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareFile({ uri, mimeType }) {
  await shareAsync(uri, { mimeType });
}

export async function shareText(message) {
  await Share.share({ message });
}
