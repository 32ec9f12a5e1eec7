import { COOLDOWN, holdsFor, isCooling } from '@fmd/core/alerts/conditions.js';
import { thresholdProblem } from '@fmd/core/alerts/rules.js';
import { describeDistance } from '@fmd/core/alerts/standing.js';
import { suggestThresholds } from '@fmd/core/alerts/suggestions.js';
import { parseTypedDecimal } from '@fmd/core/decimal.js';
import { formatPercent, formatPrice } from '@fmd/core/prices/format.js';
import { format } from 'date-fns/format';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useAlertStatus } from '../../hooks/useAlerts';
import { useDoubt } from '../../hooks/useDoubt';
import { useQuote, useWatchQuotes } from '../../hooks/useQuotes';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { Field, Text, Touchable } from '../primitives';
import { QuoteBadge } from '../quotes/QuoteBadge';

const UNITS = { pence: ', in pence', yield: ', as a yield in %', '32nds': ', as a decimal' };

function PriceNow({ ric, quote, instrument, moving, doubtful }) {
  const styles = useStyles();
  return (
    <View style={styles.price}>
      <Text variant="caption" tone="muted">
        {moving ? 'Today' : 'Last'}
      </Text>
      <Text variant="row" tone={doubtful ? 'stale' : 'text'} tabular>
        {moving ? formatPercent(quote?.pctChange) : formatPrice(quote?.last, instrument)}
      </Text>
      <QuoteBadge ric={ric} />
    </View>
  );
}

function whenItFires(lastFiredAt) {
  const firedAt = lastFiredAt ? Date.parse(lastFiredAt) : null;
  return isCooling(firedAt, Date.now())
    ? `after ${format(firedAt + COOLDOWN, 'HH:mm')}, if it still holds`
    : 'on the next price';
}

function Outlook({ rule, quote }) {
  const styles = useStyles();
  const state = useAlertStatus().data?.states[rule.id];
  const typed = { ...rule, threshold: parseTypedDecimal(rule.threshold) };
  if (!quote || thresholdProblem(rule)) return null;
  if (holdsFor(typed, quote)) {
    return (
      <View role="status" style={styles.warning}>
        <Text variant="note" tone="delayed">
          This is already true. Once saved, it fires {whenItFires(state?.lastFiredAt)}.
        </Text>
      </View>
    );
  }
  const distance = describeDistance(typed, quote);
  return distance ? (
    <Text variant="note" tone="muted" tabular>
      The price is {distance}.
    </Text>
  ) : null;
}

/** The threshold, with the live price beside it and a few usual values to tap. */
export function ThresholdField({ control, rule, instrument, onChange }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'threshold' });
  const { ref, value } = field;
  const { ric } = rule;
  useWatchQuotes(ric ? [ric] : []);
  const quote = useQuote(ric);
  const doubtful = useDoubt(ric);
  // Nothing is worked out from a price that is in doubt.
  const trusted = doubtful ? null : quote;
  const moving = rule.condition === 'pct_move';
  const suggestions = suggestThresholds(rule.condition, trusted, instrument);
  return (
    <View style={styles.group}>
      <Field
        ref={ref}
        label={`Threshold${moving ? ', in % either way' : (UNITS[instrument?.quoteUnit] ?? '')}`}
        inputMode="decimal"
        maxLength={37}
        value={value ?? ''}
        onChangeText={onChange}
        error={fieldState.error?.message}
        accessory={ric ? <PriceNow {...{ ric, quote, instrument, moving, doubtful }} /> : null}
      />
      {suggestions.length > 0 ? (
        <View role="group" aria-label="Suggestions" style={styles.suggestions}>
          {suggestions.map(({ label, threshold }) => (
            <Touchable key={label} onPress={() => onChange(threshold)} style={styles.target}>
              <View style={styles.suggestion}>
                <Text variant="pill" tone="title" tabular>
                  {label}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      ) : null}
      <Outlook rule={rule} quote={trusted} />
      {quote?.delayed ? (
        <Text variant="note" tone="delayed">
          This price is delayed, so the alert will be too.
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: 2 },
  price: {
    maxWidth: '62%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  suggestions: { flexDirection: 'row', gap: space.sm },
  target: { flex: 1, minHeight: TOUCH, paddingVertical: space.xs, justifyContent: 'center' },
  suggestion: {
    alignItems: 'center',
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.chrome,
  },
  warning: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.delayedTint },
}));
