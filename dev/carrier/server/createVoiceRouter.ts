import express, {Router, type Response} from 'express';

import {TelephonyError} from '@functions/telephony';

import {getBearerToken} from './middleware';
import type {Leg} from '../calls/Leg';
import {answerOffer} from '../media/answerOffer';
import type {Mixer} from '../media/Mixer';
import type {Simulation} from '../simulation/createSimulation';

export function createVoiceRouter(
  {legs, voiceSessions}: Simulation,
  mixer: Mixer,
  mediaAddress: string,
): Router {
  const parseSdp = express.text({type: 'application/sdp'});

  async function connectLeg(leg: Leg, offer: string | undefined, response: Response) {
    const {connection, answer} = await answerOffer(offer ?? '', mediaAddress);
    mixer.addConnection(leg, connection);
    response.status(201).type('application/sdp').send(answer);
  }

  return Router()
    .post('/voice', parseSdp, (request, response) =>
      connectLeg(voiceSessions.redeemToken(getBearerToken(request)), request.body, response),
    )
    .post('/control/legs/:legId/audio', parseSdp, (request, response) => {
      const leg = legs.getActiveLeg(request.params.legId);
      if (leg.kind === 'app') {
        throw new TelephonyError('refused', `App leg ${leg.legId} requires a voice session`);
      }
      return connectLeg(leg, request.body, response);
    });
}
