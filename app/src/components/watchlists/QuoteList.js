import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState } from 'react';
import { useHeldQuote, useStreamedQuotes } from '../../hooks/useQuotes';
import { useToday } from '../../hooks/useToday';
import { ListSurface } from './ListSurface';
import { MovableRow } from './MovableRow';
import { QuoteRow, useRowHeight } from './QuoteRow';

const UNANCHORED = { disabled: true };
// A phone's default. A browser's is twice that, and each poll redraws the rows out of sight too.
const DRAW_DISTANCE = 250;

function LiveRow(props) {
  return <QuoteRow held={useHeldQuote(props.ric)} {...props} />;
}

/** Streams the rows in view. It reads the order as drawn, which stands still under a finger. */
function StreamingList({ span, renderRow, chosen, ...props }) {
  const { data } = props;
  useStreamedQuotes(data.slice(...span));
  const renderItem = useCallback(
    ({ item, index }) => (
      <MovableRow ric={item} index={index} chosen={item === chosen}>
        {renderRow(item)}
      </MovableRow>
    ),
    [renderRow, chosen],
  );
  return (
    <FlashList
      {...props}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      // FlashList does not redraw a row whose index alone has changed.
      extraData={data}
      maintainVisibleContentPosition={UNANCHORED}
    />
  );
}

export const QuoteList = memo(function QuoteList(props) {
  const { rics, instruments, sparklines, viewMode, chosen, actions } = props;
  const rowHeight = useRowHeight(viewMode);
  // A new day draws the rows afresh, as yesterday's times then need their date.
  const today = useToday();
  const [first, setFirst] = useState(0);
  const [end, setEnd] = useState(0);

  const renderRow = useCallback(
    (ric) => (
      <LiveRow
        key={today}
        ric={ric}
        viewMode={viewMode}
        instrument={instruments[ric]}
        sparkline={sparklines[ric]}
      />
    ),
    [today, viewMode, instruments, sparklines],
  );

  function onViewport({ offset, height }) {
    setFirst(Math.max(0, Math.floor(offset / rowHeight)));
    setEnd(Math.ceil((offset + height) / rowHeight));
  }

  return (
    <ListSurface
      rics={rics}
      rowHeight={rowHeight}
      actions={actions}
      renderLifted={renderRow}
      onViewport={onViewport}
    >
      <StreamingList span={[first, end]} renderRow={renderRow} chosen={chosen} />
    </ListSurface>
  );
});
