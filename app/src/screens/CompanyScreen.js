import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Financials } from '../components/company/Financials';
import { Overview } from '../components/company/Overview';
import { Deals, Events, Filings, Ownership, Research } from '../components/company/Sections';
import { Pills, QueryState } from '../components/primitives';
import { useCompany } from '../hooks/useCompany';
import { StackScreen } from '../layout/StackScreen';
import { READING_WIDTH, space } from '../theme';

const SECTIONS = { Overview, Financials, Ownership, Deals, Research, Filings, Events };
const OPTIONS = Object.keys(SECTIONS).map((label) => ({ value: label, label }));

export function CompanyScreen({ route }) {
  const query = useCompany(route.params.id);
  const [section, setSection] = useState('Overview');
  const Section = SECTIONS[section];
  return (
    <StackScreen title={query.data?.name ?? 'Company'}>
      <Pills
        label="Section"
        options={OPTIONS}
        value={section}
        onChange={setSection}
        style={styles.pills}
        contentStyle={styles.pillRow}
      />
      <QueryState query={query}>{(company) => <Section company={company} />}</QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pills: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  pillRow: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
