import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../components/primitives';
import { createStyles, READING_WIDTH, space, TOUCH } from '../theme';
import { HeaderBar } from './HeaderBar';

/** A scrolling column of padded, spaced content. */
export function Page({ children, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page} {...props}>
      {children}
    </ScrollView>
  );
}

/** The frame of a screen above the tabs: Back, a `title` (or `centre`) and `right`. */
export function StackScreen({ title, centre, right, scroll, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const back = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeaderBar>
        <IconButton label="Back" icon={ArrowLeft} onPress={back} />
        <View style={styles.centre}>
          {centre ?? (
            <Text role="heading" variant="heading" tone="title" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        <View style={styles.right}>{right}</View>
      </HeaderBar>
      <View style={[styles.screen, { paddingBottom: bottom }]}>
        {scroll ? <Page>{children}</Page> : children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  centre: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs },
  right: { minWidth: TOUCH, flexDirection: 'row', justifyContent: 'flex-end' },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
}));
