import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PdfView } from '../../services/pdf';
import { space, useTheme } from '../../theme';
import { ErrorState, Text } from '../primitives';
import { reportByline } from './reportWording';

export function ReportView({ report, onRetry }) {
  const { dark } = useTheme();
  // Fixed at opening, since a new address would start the report again from its first page.
  const [url] = useState(report.viewUrl.replace('#', dark ? '?dark#' : '#'));
  const [failed, setFailed] = useState(false);
  if (failed) return <ErrorState onRetry={onRetry} />;
  return (
    <>
      <Text variant="note" tone="muted" numberOfLines={1} style={styles.byline}>
        {reportByline(report)}
      </Text>
      <PdfView url={url} title={report.title} onFailure={() => setFailed(true)} />
    </>
  );
}

const styles = StyleSheet.create({ byline: { padding: space.sm, textAlign: 'center' } });
