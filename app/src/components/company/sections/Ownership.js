import { toPlaces } from '@fmd/core/decimal.js';
import Users from 'lucide-react-native/icons/users';
import { formatDay } from '../wording';
import { SectionList } from './SectionList';
import { ColumnHeads, SectionRow } from './SectionRow';

const EMPTY = {
  icon: Users,
  title: 'No holders on record',
  note: 'The largest holders appear here once their stakes are reported.',
};

function formatStake(pctHeld) {
  const rounded = toPlaces(pctHeld, 2);
  return rounded === '0.00' ? '<0.01%' : `${rounded}%`;
}

const header = () => <ColumnHeads left="Top holders" right="% held" />;

const row = ({ holderName, asOf, pctHeld }) => (
  <SectionRow name={holderName} note={`As of ${formatDay(asOf)}`} figure={formatStake(pctHeld)} />
);

export function Ownership({ company }) {
  return (
    <SectionList company={company} section="holders" empty={EMPTY} header={header} row={row} />
  );
}
