import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// An address outside this list is handed to the system without a question, so the list takes all.
const ANY_ORIGIN = ['*'];

/** Shows the server's viewer page, and follows no link away from it. The page zooms by itself. */
export function PdfView({ url, title, onFailure }) {
  const [page] = url.split('#');
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(page)}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      onMessage={({ nativeEvent }) => nativeEvent.data === 'report failed' && onFailure()}
      onError={onFailure}
      onHttpError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      style={styles.clear}
    />
  );
}

const sharedFolder = () => new Directory(Paths.cache, 'reports');

/** The copy outlives the call, as the receiving app may read it later. */
export async function sharePdf({ url, name }) {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder, name), { idempotent: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function forgetSharedPdfs() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
