import type {AppFeature} from '@core/registry';

import {InviteMemberScreen} from './screens/InviteMemberScreen';
import {MemberDetailScreen} from './screens/MemberDetailScreen';
import {TeamScreen} from './screens/TeamScreen';

export type TeamRoutes = {Team: undefined; InviteMember: undefined; MemberDetail: {userId: string}};

export const teamFeature: AppFeature<TeamRoutes> = {
  screens: {
    Team: {
      component: TeamScreen,
      access: 'admin',
      settingsRow: {
        section: 'workspace',
        labelKey: 'team.title',
        icon: 'account-multiple-outline',
        tone: 'success',
      },
    },
    InviteMember: {component: InviteMemberScreen, access: 'admin', presentation: 'modal'},
    MemberDetail: {component: MemberDetailScreen, access: 'admin'},
  },
};
