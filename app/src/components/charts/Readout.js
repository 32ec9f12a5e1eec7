import { StyleSheet, View } from 'react-native';
import { space, useTextScale } from '../../theme';
import { Text } from '../primitives';

/** What a chart says in words: `figures` of `{ text, tone }` over a `caption`, and lines `aside`. */
export function Readout({ figures, caption, aside = [] }) {
  const textScale = useTextScale();
  return (
    <View style={[styles.readout, { minHeight: 40 * textScale }]}>
      <View style={styles.main}>
        <View style={styles.figures}>
          {figures.map(({ text, tone }, place) => (
            <Text key={place} variant="row" tone={tone} tabular>
              {text}
            </Text>
          ))}
        </View>
        <Text variant="pill" tone="muted" tabular>
          {caption}
        </Text>
      </View>
      <View style={styles.aside}>
        {aside.map((text) => (
          <Text key={text} variant="pill" tone="muted" tabular>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  aside: { alignItems: 'flex-end', gap: space.xs },
});
