import { DEAL_TYPES, EVENT_TYPES } from '@fmd/core/companies.js';
import { toPlaces } from '@fmd/core/decimal.js';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useCompany } from '../../hooks/useCompany';
import { READING_WIDTH, space, useTheme } from '../../theme';
import { Button, EmptyState, Panel, QueryState, RuledRow, SubPills, Tag } from '../primitives';
import { eventTime, formatAmount, formatDay, reportByline } from './wording';

const FILING_KINDS = [
  { value: /./, label: 'All' },
  { value: /^(10-[KQ]|[24]0-F)/, label: 'Annual and quarterly' },
  { value: /^[68]-K/, label: 'Current' },
];

function SectionList({ company, section, empty, header, keep = Boolean, row }) {
  const query = useCompany(company.id, section);
  return (
    <QueryState query={query}>
      {(data) => (
        <FlatList
          data={data[section].filter(keep)}
          renderItem={({ item }) => row(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon={FolderOpen}
              title={empty}
              note="Check back later, or look in another section."
            />
          }
          initialNumToRender={16}
          tabIndex={0}
          contentContainerStyle={styles.list}
        />
      )}
    </QueryState>
  );
}

export function Ownership({ company }) {
  const row = ({ holderName, asOf, pctHeld }) => (
    <RuledRow
      label={holderName}
      note={`At ${formatDay(asOf)}`}
      value={`${toPlaces(pctHeld, 2)}%`}
    />
  );
  return <SectionList company={company} section="holders" empty="No holders on record" row={row} />;
}

export function Deals({ company }) {
  const row = ({ type, title, announced, status, valueUsd }) => (
    <RuledRow
      label={title ? `${DEAL_TYPES[type]}: ${title}` : DEAL_TYPES[type]}
      note={`${formatDay(announced)} · ${status}`}
      value={formatAmount(valueUsd, 'USD')}
    />
  );
  return <SectionList company={company} section="deals" empty="No deals on record" row={row} />;
}

export function Research({ company }) {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const row = (report) => (
    <RuledRow
      label={report.title}
      note={reportByline(report)}
      onPress={report.locked ? undefined : () => navigate('Report', { id: report.id })}
    >
      {report.locked ? <Tag label="Locked" /> : <ChevronRight size={18} color={colors.muted} />}
    </RuledRow>
  );
  return <SectionList company={company} section="reports" empty="No research yet" row={row} />;
}

export function Filings({ company }) {
  const [kind, setKind] = useState(FILING_KINDS[0].value);
  const row = ({ form, filed, reportDate, accessionNumber }) => (
    <RuledRow
      label={`Form ${form}`}
      note={[reportDate && `For ${formatDay(reportDate)}`, accessionNumber]
        .filter(Boolean)
        .join('\n')}
      value={formatDay(filed)}
    />
  );
  return (
    <SectionList
      company={company}
      section="filings"
      empty="No filings on record"
      header={
        <SubPills label="Kind of filing" options={FILING_KINDS} value={kind} onChange={setKind} />
      }
      keep={({ form }) => kind.test(form)}
      row={row}
    />
  );
}

function EventRow({ event, companyName }) {
  const add = useAddToCalendar(event, companyName);
  return (
    <Panel style={styles.event}>
      <RuledRow
        last
        label={event.title}
        note={`${EVENT_TYPES[event.type]} · ${eventTime(event)}`}
      />
      <Button
        kind="secondary"
        label="Add to calendar"
        icon={CalendarPlus}
        busy={add.isPending}
        onPress={() => add.mutate()}
      />
    </Panel>
  );
}

export function Events({ company }) {
  const row = (event) => <EventRow event={event} companyName={company.name} />;
  return <SectionList company={company} section="events" empty="No events coming up" row={row} />;
}

const styles = StyleSheet.create({
  event: { marginVertical: space.sm, paddingBottom: space.lg },
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
