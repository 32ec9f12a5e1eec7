import { MAX_ITEMS } from '@fmd/core/watchlists.js';
import { Button, Panel, RuledRow, Text } from '../primitives';

const LEFT_OUT = {
  unmatched: 'Not found',
  repeated: 'Already in this list',
  overflow: `Over the limit of ${MAX_ITEMS}`,
};

/** What an import would add and what it would leave out, with the reason. */
export function ImportPreview({ preview, onAdd }) {
  const { added } = preview;
  const kinds = Object.keys(LEFT_OUT).filter((kind) => preview[kind].length);
  const leftOut = kinds.reduce((sum, kind) => sum + preview[kind].length, 0);
  return (
    <>
      {added.length > 0 && <Button label={`Add ${added.length} to the list`} onPress={onAdd} />}
      {leftOut > 0 && (
        <Panel title={`${leftOut} left out`}>
          {kinds.map((kind) => (
            <RuledRow
              key={kind}
              label={LEFT_OUT[kind]}
              note={preview[kind].join(', ')}
              last={kind === kinds.at(-1)}
            />
          ))}
        </Panel>
      )}
      {added.length > 0 && (
        <Panel title={`${added.length} to add`}>
          {added.map(({ ric, name, exchange }, index) => (
            <RuledRow key={ric} label={ric} note={name} last={index === added.length - 1}>
              <Text variant="caption" tone="muted">
                {exchange}
              </Text>
            </RuledRow>
          ))}
        </Panel>
      )}
    </>
  );
}
