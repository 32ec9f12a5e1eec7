import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { linking } from './links';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const Blank = () => <Text>Open</Text>;
const [, deliver] = Linking.addEventListener.mock.calls.find(([type]) => type === 'url');

const arrive = (url) => act(async () => deliver({ url }));
const stack = () =>
  navigation.getRootState().routes.map(({ name, params }) => (params ? [name, params] : [name]));

/** The navigator is mounted by signing in. */
async function signIn() {
  render(
    <NavigationContainer ref={navigation} linking={linking}>
      <Stack.Navigator>
        {['Tabs', 'Instrument', 'Story', 'AlertEditor'].map((name) => (
          <Stack.Screen key={name} name={name} component={Blank} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText('Open');
}

beforeEach(() => jest.useFakeTimers());

test.each(['A&B.NS', 'EUR=', '^IDX', 'X/Y', '.IDX', '0#CH+', 'ABCb.N', '5%?'])(
  'a link opens %s unchanged (case 13)',
  async (ric) => {
    await signIn();
    await arrive(`fmd://instrument/${encodeURIComponent(ric)}`);
    expect(stack().at(-1)).toEqual(['Instrument', { ric }]);
  },
);

test('a link waits through single sign-on, opens above the tabs, and opens once', async () => {
  await arrive('fmd://story/s1?ids=other');
  await arrive('fmd://sso?code=1');
  await signIn();
  expect(stack()).toEqual([['Tabs'], ['Story', { id: 's1' }]]);
  screen.unmount();
  await signIn();
  expect(stack()).toEqual([['Tabs']]);
});

test('other and broken links open nothing', async () => {
  await signIn();
  for (const url of [
    'fmd://story/%E0',
    'fmd://AlertEditor',
    'fmd://instrument',
    'other://story/1',
  ]) {
    await arrive(url);
  }
  expect(stack()).toEqual([['Tabs']]);
});
