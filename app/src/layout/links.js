import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { forgetLink, LINK_ROOT, linkSource } from '../services/incomingLinks';
import { onSessionEnd } from '../store/session';

const withoutQuery = (path) => path.split('?', 1)[0];

/**
 * `fmd://instrument/RIC` on a phone is `/app/instrument/RIC` on the web. Editors have no link, and
 * a link carries no parameter but the one in its path.
 */
export const linking = {
  ...linkSource,
  config: {
    path: LINK_ROOT,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Watchlists: '', News: 'news', Search: 'search', Alerts: 'alerts', More: 'more' },
      },
      Instrument: 'instrument/:ric',
      Story: 'story/:id',
      Company: 'company/:id',
      Report: 'report/:id',
    },
  },
  getStateFromPath: (path, config) => getStateFromPath(withoutQuery(path), config),
  getPathFromState: (state, config) => withoutQuery(getPathFromState(state, config)),
};

onSessionEnd(({ reason }) => reason === 'signed_out' && forgetLink());
