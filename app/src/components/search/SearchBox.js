import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import {
  atUserSize,
  createStyles,
  MAX_TEXT_SCALE,
  radius,
  space,
  TOUCH,
  useTheme,
} from '../../theme';
import { IconButton } from '../primitives';

export function SearchBox({ value, onChangeText, placeholder, style, ...input }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.capsule, style]}>
      <Search size={18} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label="Search"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={atUserSize(styles.input, MAX_TEXT_SCALE)}
        {...input}
      />
      {value ? (
        <IconButton label="Clear" icon={X} size={18} onPress={() => onChangeText('')} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
