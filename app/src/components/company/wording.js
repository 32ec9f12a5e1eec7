import { formatCompact } from '@fmd/core/prices/format.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const formatDay = (text) => format(parseISO(text.slice(0, 10)), 'd MMM yyyy');

export const formatAmount = (value, currency) =>
  value == null ? null : `${formatCompact(value)} ${currency}`;
