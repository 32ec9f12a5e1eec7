import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { WebView } from 'react-native-webview';

/** Shows the server's viewer page, and follows no link away from it. */
export function PdfView({ url, title }) {
  const [page] = url.split('#');
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(page)}
      startInLoadingState
    />
  );
}

export async function sharePdf({ url, name }) {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
