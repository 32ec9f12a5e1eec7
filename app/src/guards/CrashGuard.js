import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';
import { Button, EmptyState } from '../components/primitives';

/** A screen that fails to draw says so, and leaves the rest of the app working. */
export function CrashGuard({ onLeave, children }) {
  const fallback = ({ resetErrorBoundary }) => (
    <EmptyState
      icon={TriangleAlert}
      title="This screen could not be shown"
      note="Your watchlists and alerts are not affected."
      action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
    >
      {onLeave ? <Button kind="secondary" label="Go back" onPress={onLeave} /> : null}
    </EmptyState>
  );
  return <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>;
}
