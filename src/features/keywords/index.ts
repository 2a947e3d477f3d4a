import type {AppFeature} from '@core/registry';

import {KeywordRulesScreen} from './screens/KeywordRulesScreen';

export type KeywordsRoutes = {
  KeywordRules: undefined;
};

export const keywordsFeature: AppFeature<KeywordsRoutes> = {
  screens: {
    KeywordRules: {
      component: KeywordRulesScreen,
      access: 'admin',
      settingsRow: {
        section: 'callHandling',
        labelKey: 'keywords.title',
        icon: 'comment-alert-outline',
        tone: 'danger',
      },
    },
  },
};
