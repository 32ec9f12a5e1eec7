import { DEAL_TYPES } from '@fmd/core/companies.js';
import Handshake from 'lucide-react-native/icons/handshake';
import { formatAmount, formatDay } from '../wording';
import { SectionList } from './SectionList';
import { ColumnHeads, SectionRow } from './SectionRow';

const EMPTY = {
  icon: Handshake,
  title: 'No deals on record',
  note: 'Mergers, listings and offerings appear here once they are announced.',
};

const header = () => <ColumnHeads left="Deal" right="Value" />;

const row = ({ type, title, announced, status, valueUsd }) => (
  <SectionRow
    name={title ?? DEAL_TYPES[type]}
    note={[title && DEAL_TYPES[type], formatDay(announced), status].filter(Boolean).join(' · ')}
    figure={formatAmount(valueUsd, 'USD')}
  />
);

export function Deals({ company }) {
  return <SectionList company={company} section="deals" empty={EMPTY} header={header} row={row} />;
}
