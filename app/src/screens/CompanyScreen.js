import { useState } from 'react';
import { View } from 'react-native';
import { Financials } from '../components/company/Financials';
import { Overview } from '../components/company/Overview';
import { Deals } from '../components/company/sections/Deals';
import { Events } from '../components/company/sections/Events';
import { Filings } from '../components/company/sections/Filings';
import { Ownership } from '../components/company/sections/Ownership';
import { Research } from '../components/company/sections/Research';
import { QueryState, SubPills } from '../components/primitives';
import { useCompany } from '../hooks/useCompany';
import { StackScreen } from '../layout/StackScreen';
import { createStyles, READING_WIDTH } from '../theme';

const SECTIONS = { Overview, Financials, Ownership, Deals, Research, Filings, Events };
const OPTIONS = Object.keys(SECTIONS).map((label) => ({ value: label, label }));

export function CompanyScreen({ route }) {
  const styles = useStyles();
  const query = useCompany(route.params.id);
  const [section, setSection] = useState('Overview');
  const Section = SECTIONS[section];
  return (
    <StackScreen title={query.data?.name ?? 'Company'}>
      <View style={styles.bar}>
        <SubPills
          label="Section"
          options={OPTIONS}
          value={section}
          onChange={setSection}
          style={styles.pills}
        />
      </View>
      <QueryState query={query}>{(company) => <Section company={company} />}</QueryState>
    </StackScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.line },
  pills: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
}));
