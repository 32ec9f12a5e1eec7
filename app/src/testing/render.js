import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { http } from '../api/http';
import { queryClient } from '../api/queryClient';
import { setTokens } from '../api/tokens';
import { useSession } from '../store/session';

configure({ asyncUtilTimeout: 20_000 });

// Queries report on a timer and lists load on a frame, and either may fall between a test's waits.
notifyManager.setNotifyFunction((notify) => act(notify));
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (draw) => requestFrame((time) => act(() => void draw(time)));

export const USER = {
  id: 'u1',
  userId: 'analyst',
  displayName: 'Demo analyst',
  email: 'analyst@example.com',
  subscriptionStatus: 'active',
  entitlements: ['realtime', 'research', 'research_share', 'news_premium'],
};

/**
 * Answers the app's calls from `routes`, such as `{ 'GET /news': (request) => body }`.
 * A handler may throw `{ status, data }`. Gives the list of calls made.
 */
export function answer(routes) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    calls.push(name);
    try {
      if (!(name in routes)) throw { status: 404, data: { reason: 'not_found', message: name } };
      const route = routes[name];
      return { status: 200, data: typeof route === 'function' ? await route(config) : route };
    } catch (response) {
      throw new AxiosError('failed', undefined, config, null, response.status && response);
    }
  };
  return calls;
}

const Stack = createNativeStackNavigator();

/** Renders one screen as a signed-in user. */
export async function renderScreen(Screen, { params, user = USER } = {}) {
  queryClient.clear();
  queryClient.setDefaultOptions({ queries: { retry: false, gcTime: Infinity } });
  await setTokens({ accessToken: 'a', refreshToken: 'r', expiresAt: '2999-01-01T00:00:00Z' });
  useSession.setState({ status: 'active', user });
  return render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tested" component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}
