import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CrashGuard } from '../guards/CrashGuard';
import { AddInstrumentsScreen } from '../screens/AddInstrumentsScreen';
import { AlertEditorScreen } from '../screens/AlertEditorScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { CompanyScreen } from '../screens/CompanyScreen';
import { InstrumentScreen } from '../screens/InstrumentScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { NewsScreen } from '../screens/NewsScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { StoryScreen } from '../screens/StoryScreen';
import { WatchlistEditScreen } from '../screens/WatchlistEditScreen';
import { WatchlistImportScreen } from '../screens/WatchlistImportScreen';
import { WatchlistsScreen } from '../screens/WatchlistsScreen';
import { withdrawQuestion } from '../store/dialogs';
import { useTheme } from '../theme';
import { Coverable, COVERING } from './Coverable';
import { linking } from './links';
import { TabBar } from './TabBar';

export const navigationRef = createNavigationContainerRef();

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const OWN_HEADERS = { headerShown: false };
const STACKED = { ...OWN_HEADERS, ...COVERING };
// From iOS 26 a swipe anywhere goes back, which would take a scrub from the chart.
const BACK_FROM_EDGE = { fullScreenGestureEnabled: false };
const DOCUMENT_TITLE = { formatter: () => 'Financial Market Data' };

const guarded = ({ navigation, children }) => (
  <Coverable>
    <CrashGuard onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashGuard>
  </Coverable>
);

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={OWN_HEADERS}
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Watchlists" component={WatchlistsScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { dark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={withdrawQuestion}
    >
      <Stack.Navigator screenOptions={STACKED} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="WatchlistEdit" component={WatchlistEditScreen} />
        <Stack.Screen name="WatchlistImport" component={WatchlistImportScreen} />
        <Stack.Screen name="Instrument" component={InstrumentScreen} options={BACK_FROM_EDGE} />
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Story" component={StoryScreen} />
        <Stack.Screen name="AlertEditor" component={AlertEditorScreen} />
        <Stack.Screen name="AddInstruments" component={AddInstrumentsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
