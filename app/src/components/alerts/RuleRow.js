import { describeRule } from '@fmd/core/alerts/wording.js';
import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Newspaper from 'lucide-react-native/icons/newspaper';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { ruleActions, useCompanyName } from '../../hooks/useAlerts';
import { showToast } from '../../store/toasts';
import { createStyles, radius, space, TOUCH, useTheme } from '../../theme';
import { Text, Touchable } from '../primitives';
import { RuleDelivery } from './RuleDelivery';
import { RuleStanding } from './RuleStanding';
import { Toggle } from './Toggle';

const ICONS = { above: TrendingUp, below: TrendingDown, pct_move: Activity };

export function RuleRow({ rule, instrument, list, state }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const Icon = ICONS[rule.condition] ?? Newspaper;
  const companyName = useCompanyName(rule.companyId);
  const title = describeRule(rule, { instrument, companyName, listName: list?.name });
  const toggle = (enabled) =>
    ruleActions.update(rule.id, { enabled }).catch((error) => showToast(error.message));

  return (
    <View style={styles.row}>
      <Touchable onPress={() => navigate('AlertEditor', { id: rule.id })} style={styles.main}>
        <View style={styles.disc}>
          <Icon size={20} color={rule.enabled ? colors.title : colors.muted} />
        </View>
        <View style={styles.words}>
          <Text variant="row" tone={rule.enabled ? 'title' : 'muted'} numberOfLines={3} tabular>
            {title}
          </Text>
          <RuleStanding rule={rule} instrument={instrument} list={list} state={state} />
          <RuleDelivery rule={rule} name={instrument?.name} />
        </View>
      </Touchable>
      <Toggle label={title} value={rule.enabled} onChange={toggle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  main: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.chrome,
  },
  words: { flex: 1, gap: 2 },
}));
