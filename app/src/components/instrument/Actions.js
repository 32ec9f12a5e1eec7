import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Building from 'lucide-react-native/icons/building';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Text, Touchable } from '../primitives';
import { AddToListSheet } from '../watchlists/AddToListSheet';

function Action({ label, icon: Icon, main, onPress }) {
  const { colors } = useTheme();
  const [fill, tone] = main ? ['action', 'onAction'] : ['chrome', 'title'];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[fill] }]}
    >
      <Icon size={20} color={colors[tone]} />
      <Text variant="pill" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Actions({ instrument: { ric, companyId } }) {
  const { navigate } = useNavigation();
  const [adding, setAdding] = useState(false);
  return (
    <View style={styles.actions}>
      <Action main label="Add to watchlist" icon={ListPlus} onPress={() => setAdding(true)} />
      <Action
        label="Create alert"
        icon={BellPlus}
        onPress={() => navigate('AlertEditor', { ric })}
      />
      {companyId ? (
        <Action
          label="Company"
          icon={Building}
          onPress={() => navigate('Company', { id: companyId })}
        />
      ) : null}
      <AddToListSheet ric={ric} visible={adding} onClose={() => setAdding(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.row,
  },
  label: { textAlign: 'center' },
});
