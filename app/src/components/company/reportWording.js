import { formatDay } from './wording';

export const RESEARCH_LOCKED =
  'Your subscription does not include research. Ask your account manager to add it.';

export const reportByline = ({ broker, published, pages }, afterBroker = ' · ') =>
  `${broker}${afterBroker}${formatDay(published)} · ${pages} ${pages === 1 ? 'page' : 'pages'}`;
