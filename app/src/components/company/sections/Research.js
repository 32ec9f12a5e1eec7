import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { createStyles, radius, space, useTheme } from '../../../theme';
import { Tag, Text, Touchable } from '../../primitives';
import { reportByline, RESEARCH_LOCKED } from '../reportWording';
import { SectionList } from './SectionList';

const EMPTY = {
  icon: FileText,
  title: 'No research yet',
  note: "Brokers' reports on this company appear here once they are published.",
};

function ReportCard({ report }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const Icon = report.locked ? Lock : FileText;
  const content = (
    <>
      <Icon size={22} color={report.locked ? colors.muted : colors.action} />
      <View style={styles.words}>
        <Text variant="row" tone={report.locked ? 'muted' : 'title'}>
          {report.title}
        </Text>
        <Text variant="note" tone="muted">
          {reportByline(report, '\n')}
        </Text>
      </View>
    </>
  );
  return report.locked ? (
    <View accessible style={[styles.card, styles.locked]}>
      {content}
      <Tag label="Locked" maxFontSizeMultiplier={1.2} style={styles.corner} />
    </View>
  ) : (
    <Touchable onPress={() => navigate('Report', { id: report.id })} style={styles.card}>
      {content}
      <ChevronRight size={18} color={colors.muted} />
    </Touchable>
  );
}

export function Research({ company }) {
  const styles = useStyles();
  const header = (reports) =>
    reports.some(({ locked }) => locked) ? (
      <Text variant="note" tone="muted" style={styles.notice}>
        {RESEARCH_LOCKED}
      </Text>
    ) : null;
  const row = (report) => <ReportCard report={report} />;
  return (
    <SectionList company={company} section="reports" empty={EMPTY} header={header} row={row} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.md,
    padding: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.panel,
  },
  locked: { paddingTop: space.xl },
  words: { flex: 1, gap: 2 },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: space.md,
    borderRadius: 0,
    borderTopRightRadius: radius.row,
    borderBottomLeftRadius: radius.field,
  },
  notice: { paddingTop: space.md },
}));
