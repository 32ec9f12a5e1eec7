import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { showToast } from '../store/toasts';

/** Opens the share sheet, or copies the text in a browser that has none. */
export async function shareMessage(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    if (error.name === 'AbortError') return;
    const copied = await setStringAsync(message).catch(() => false);
    showToast(copied ? 'Copied to the clipboard' : 'Sharing is not available here');
  }
}

export const openLink = (url) =>
  openBrowserAsync(url).catch(() => showToast('The link could not be opened'));
