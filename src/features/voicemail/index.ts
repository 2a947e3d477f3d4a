import type {AppFeature} from '@core/registry';

import {NewVoicemailCard} from './components/NewVoicemailCard';
import {VoicemailButton} from './components/VoicemailButton';
import {VoicemailReminders} from './components/VoicemailReminders';
import {VoicemailsScreen} from './screens/VoicemailsScreen';

export {NewVoicemailCard};

export type VoicemailRoutes = {
  Voicemails: {voicemailId?: string} | undefined;
};

export const voicemailFeature: AppFeature<VoicemailRoutes> = {
  screens: {Voicemails: {component: VoicemailsScreen, access: 'agent'}},
  slots: {
    background: VoicemailReminders,
    callsHeaderAction: VoicemailButton,
    homeSection: NewVoicemailCard,
  },
};
