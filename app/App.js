import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { Notices } from './src/components/notices/Notices';
import { CrashGuard } from './src/guards/CrashGuard';
import { SessionGate } from './src/guards/SessionGate';
import { expectRelaunch } from './src/services/incomingLinks';
import { restoreSession } from './src/store/session';
import { useTheme } from './src/theme';

export function App() {
  const { dark, colors } = useTheme();
  useEffect(() => {
    restoreSession();
    return expectRelaunch;
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <CrashGuard>
            <SessionGate />
          </CrashGuard>
          <Notices />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
