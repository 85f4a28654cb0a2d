import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { APP_LINK_PREFIX } from '@/constants/links';

import type { RootStackParamList } from './types';

/** Opens `areesh://` links, and the share links that the server at `apiUrl` issues. */
export function createLinking(apiUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [APP_LINK_PREFIX, apiUrl],
    config: {
      // A link that launches the app still has the tabs to go back to.
      initialRouteName: 'Tabs',
      screens: { PropertyDetail: 'p/:propertyId', Payment: 'payment-return/:bookingId' },
    },
    // A query would become unvalidated route params, and no link of ours needs one.
    getStateFromPath: (path, config) => getStateFromPath(path.replace(/[?#].*/, ''), config),
  };
}
