import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { ReportView } from '../components/company/ReportView';
import { RESEARCH_LOCKED } from '../components/company/reportWording';
import { EmptyState, IconButton, QueryState } from '../components/primitives';
import { useReport } from '../hooks/useReport';
import { StackScreen } from '../layout/StackScreen';

export function ReportScreen({ route }) {
  const { query, reopen, share } = useReport(route.params.id);
  return (
    <StackScreen
      title={query.data?.title ?? 'Research'}
      right={
        share && (
          <IconButton
            label="Share or open in"
            icon={Share}
            disabled={share.isPending}
            onPress={() => share.mutate()}
          />
        )
      }
    >
      {query.error?.reason === 'feature' ? (
        <EmptyState icon={Lock} title="This report is locked" note={RESEARCH_LOCKED} />
      ) : (
        <QueryState query={query}>
          {(report) => <ReportView key={report.viewUrl} report={report} onRetry={reopen} />}
        </QueryState>
      )}
    </StackScreen>
  );
}
