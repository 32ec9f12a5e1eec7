import Share from 'lucide-react-native/icons/share';
import { IconButton, QueryState } from '../components/primitives';
import { ReportView } from '../components/company/ReportView';
import { useReport } from '../hooks/useReport';
import { StackScreen } from '../layout/StackScreen';

export function ReportScreen({ route }) {
  const { query, share } = useReport(route.params.id);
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
      <QueryState query={query}>{(report) => <ReportView report={report} />}</QueryState>
    </StackScreen>
  );
}
