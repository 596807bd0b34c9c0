// The deep links that pushes and widgets open.

import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './types';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['wayover://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Crossings: '',
          Schengen: 'schengen',
          Guide: { screens: { Countries: 'guide' } },
          Account: 'account',
        },
      },
      CrossingDetail: 'crossings/:crossingId',
      Plans: 'plans',
      Alerts: 'alerts',
    },
  },
};
