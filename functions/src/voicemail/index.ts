import type {ServerFeature} from '../server';
import {addVoicemailWrite} from './addVoicemailWrite';
import {getVoicemailUrl, setVoicemailHandled} from './commandHandlers';

export const voicemailFeature: ServerFeature = {
  commandHandlers: {getVoicemailUrl, setVoicemailHandled},
  callObserver: {addWrites: addVoicemailWrite},
};
