import { RefreshControl } from 'react-native';

export function PullToRefresh({ canPull: _canPull, ...props }) {
  return <RefreshControl {...props} />;
}
