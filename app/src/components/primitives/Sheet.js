import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, READING_WIDTH, space } from '../../theme';
import { Notices } from '../notices/Notices';
import { IconButton } from './Button';
import { Text } from './Text';

/** A bottom sheet. Put content that may overflow in a ScrollView. */
export function Sheet({ visible, title, onClose, tall, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  // A modal would stay over the next screen, such as the one that a tapped alert opens.
  useEffect(
    () => (visible ? navigation.addListener('blur', () => onClose()) : undefined),
    [navigation, visible, onClose],
  );
  if (!visible) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom + space.md }]}>
          <View style={styles.head}>
            <Text role="heading" variant="heading" tone="title" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} style={styles.close} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
      <Notices inSheet />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: READING_WIDTH,
    maxHeight: '85%',
    paddingHorizontal: space.lg,
    backgroundColor: colors.page,
    // In the dark theme the scrim alone does not part a sheet from the page.
    borderTopWidth: 1,
    borderColor: colors.line,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  tall: { height: '70%' },
  head: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  title: { flex: 1 },
  close: { marginRight: -space.md },
}));
