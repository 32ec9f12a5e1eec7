import { EVENT_TYPES } from '@fmd/core/companies.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';
import { useAddToCalendar } from '../../../hooks/useAddToCalendar';
import { createStyles, radius, space } from '../../../theme';
import { Button, Text } from '../../primitives';
import { SectionList } from './SectionList';

const EMPTY = {
  icon: CalendarDays,
  title: 'No events coming up',
  note: 'Results, meetings and dividend dates appear here once they are set.',
};
const DAY = 'EEE d MMM yyyy';

// parseISO reads a day alone as local midnight, so an all-day event keeps its date everywhere.
function when({ start, end, allDay }) {
  const [from, to] = [start, end ?? start].map((text) => parseISO(text));
  const sameDay = format(from, DAY) === format(to, DAY);
  if (allDay) return `${format(from, DAY)}${sameDay ? ', all day' : ` to ${format(to, DAY)}`}`;
  const until = end ? format(to, sameDay ? '–HH:mm' : ` 'to' ${DAY}, HH:mm`) : '';
  return `${format(from, `${DAY}, HH:mm`)}${until} your time`;
}

function EventRow({ event, companyName }) {
  const styles = useStyles();
  const add = useAddToCalendar(event, companyName);
  const start = parseISO(event.start);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.leaf}>
        <Text variant="badge" tone="muted">
          {format(start, 'MMM').toUpperCase()}
        </Text>
        <Text variant="title" tone="title" tabular>
          {format(start, 'd')}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="row" tone="title">
          {event.title}
        </Text>
        <Text variant="note" tone="muted">
          {`${EVENT_TYPES[event.type]} · ${when(event)}`}
        </Text>
        <Button
          kind="secondary"
          label="Add to calendar"
          icon={CalendarPlus}
          busy={add.isPending}
          onPress={() => add.mutate()}
          style={styles.add}
        />
      </View>
    </View>
  );
}

export function Events({ company }) {
  // The key stops a recycled row from showing another event's progress.
  const row = (event) => <EventRow key={event.id} event={event} companyName={company.name} />;
  return <SectionList company={company} section="events" empty={EMPTY} row={row} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingVertical: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  leaf: {
    minWidth: 48,
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.field,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, gap: 2 },
  add: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
}));
