import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  main: ['action', 'onAction'],
  secondary: ['chrome', 'title'],
  danger: ['danger', 'onDanger'],
};

export function Button({ label, icon: Icon, kind = 'main', busy, disabled, style, ...props }) {
  const { colors } = useTheme();
  const [fill, tone] = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-label="Working" color={colors[tone]} /> : null}
      {Icon && !busy ? <Icon size={18} color={colors[tone]} /> : null}
      <Text variant="row" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon: Icon, tone = 'title', size = 22, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon size={size} color={colors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
