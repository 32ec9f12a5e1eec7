import { StyleSheet } from 'react-native';
import { PdfView } from '../../services/pdf';
import { space } from '../../theme';
import { Text } from '../primitives';
import { reportByline } from './wording';

export function ReportView({ report }) {
  return (
    <>
      <Text variant="note" tone="muted" style={styles.byline}>
        {reportByline(report)}
      </Text>
      <PdfView url={report.viewUrl} title={report.title} />
    </>
  );
}

const styles = StyleSheet.create({ byline: { padding: space.sm, textAlign: 'center' } });
