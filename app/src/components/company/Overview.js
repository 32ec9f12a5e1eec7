import { formatCompact } from '@fmd/core/prices/format.js';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Page } from '../../layout/StackScreen';
import { useTheme } from '../../theme';
import { Panel, RuledRow } from '../primitives';
import { formatAmount, formatDay } from './wording';

function HeadlineFigures({ fundamentals }) {
  const { asOf, currency, trailingRevenue, trailingNetIncome, reportedShares, sharesAsOf } =
    fundamentals;
  return (
    <Panel title={`12 months to ${formatDay(asOf)}`}>
      <RuledRow label="Revenue" value={formatAmount(trailingRevenue, currency)} />
      <RuledRow label="Net income" value={formatAmount(trailingNetIncome, currency)} />
      <RuledRow
        last
        label="Shares outstanding"
        note={sharesAsOf && `At ${formatDay(sharesAsOf)}`}
        value={formatCompact(reportedShares)}
      />
    </Panel>
  );
}

export function Overview({ company }) {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const { name, sector, country, cik, fundamentals, instruments } = company;
  return (
    <Page>
      <Panel title={name}>
        <RuledRow label="Sector" value={sector ?? null} />
        <RuledRow label="Country" value={country ?? null} last={!cik} />
        {cik ? <RuledRow last label="SEC CIK" value={cik} /> : null}
      </Panel>
      {fundamentals ? <HeadlineFigures fundamentals={fundamentals} /> : null}
      {instruments.length ? (
        <Panel title="Instruments">
          {instruments.map(({ ric, exchange, currency }, index) => (
            <RuledRow
              key={ric}
              label={ric}
              note={`${exchange} · ${currency}`}
              last={index === instruments.length - 1}
              onPress={() => navigate('Instrument', { ric })}
            >
              <ChevronRight size={18} color={colors.muted} />
            </RuledRow>
          ))}
        </Panel>
      ) : null}
    </Page>
  );
}
