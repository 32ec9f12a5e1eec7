import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useCompany } from '../../../hooks/useCompany';
import { READING_WIDTH, space } from '../../../theme';
import { EmptyState, QueryState } from '../../primitives';

const idOf = ({ id }) => id;

/** One of a company's lists. `empty` is an EmptyState's props, and `header` gets the records. */
export function SectionList({ company, section, params, empty, header, row }) {
  const query = useCompany(company.id, section, params);
  return (
    <QueryState query={query}>
      {({ [section]: records }) =>
        records.length === 0 ? (
          <EmptyState {...empty} />
        ) : (
          <View style={styles.column}>
            <FlashList
              data={records}
              keyExtractor={idOf}
              renderItem={({ item }) => row(item)}
              ListHeaderComponent={header?.(records)}
              tabIndex={0}
              contentContainerStyle={styles.list}
            />
          </View>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
