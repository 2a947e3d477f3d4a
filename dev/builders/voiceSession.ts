import {MINUTE_MS, type VoiceSession} from '@domain';

import {TEST_TIME} from './workspace';

export function buildVoiceSession(token = 'voice-token'): VoiceSession {
  return {
    url: 'https://voice.example/sdp',
    token,
    expiresAt: TEST_TIME + MINUTE_MS,
    iceServers: [],
  };
}
