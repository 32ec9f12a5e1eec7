import { describeForm, FILING_KINDS } from '@fmd/core/companies.js';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { READING_WIDTH } from '../../../theme';
import { SubPills } from '../../primitives';
import { formatDay } from '../wording';
import { SectionList } from './SectionList';
import { ColumnHeads, SectionRow } from './SectionRow';

const KINDS = [
  { value: undefined, label: 'All' },
  ...Object.entries(FILING_KINDS).map(([value, { label }]) => ({ value, label })),
];

const EMPTY = {
  icon: Archive,
  title: 'No filings on record',
  note: 'Regulatory filings appear here once they are made.',
};
const NONE_OF_KIND = { icon: Archive, title: 'No filings of this kind', note: 'Try All.' };

const header = () => <ColumnHeads left="Form" right="Filed" />;

const row = ({ form, filed, reportDate, accessionNumber }) => (
  <SectionRow
    name={describeForm(form)}
    note={[reportDate && `For ${formatDay(reportDate)}`, accessionNumber]
      .filter(Boolean)
      .join(' · ')}
    figure={formatDay(filed)}
  />
);

export function Filings({ company }) {
  const [kind, setKind] = useState();
  return (
    <>
      <SubPills
        label="Kind of filing"
        options={KINDS}
        value={kind}
        onChange={setKind}
        style={styles.kinds}
      />
      <SectionList
        key={kind}
        company={company}
        section="filings"
        params={{ kind }}
        empty={kind ? NONE_OF_KIND : EMPTY}
        header={header}
        row={row}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
});
