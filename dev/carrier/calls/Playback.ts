import {SECOND_MS, type TelephonyParams} from '@domain';
import {TelephonyError} from '@functions/telephony';

import {hasMedia, listListeningLegs} from './audioRouting';
import type {Leg} from './Leg';
import type {LegRecorder} from './LegRecorder';
import type {LegRegistry} from './LegRegistry';
import type {Signaling} from './Signaling';
import {getSpeechDurationMs, type Clip, type Sound} from '../audio/sounds';
import type {HeardAudio} from '../control/types';
import type {Scheduler} from '../simulation/Scheduler';

function assertAnswered(leg: Leg): void {
  if (leg.state !== 'answered') {
    throw new TelephonyError('refused', `Leg ${leg.legId} must be answered, is ${leg.state}`);
  }
}

/** Plays audio to legs (prompts, music) and from legs (speech, digits, tones). */
export class Playback {
  constructor(
    private readonly scheduler: Scheduler,
    private readonly legs: LegRegistry,
    private readonly signaling: Signaling,
    private readonly recorder: LegRecorder,
  ) {}

  playPrompt(leg: Leg, {commandId, text, gather}: TelephonyParams<'playPrompt'>): void {
    const timeoutMs = (gather?.timeoutSeconds ?? 0) * SECOND_MS;
    this.startPrompt(leg, {commandId, text, isGathering: gather !== undefined}, () =>
      this.legs.setTimer(leg, 'prompt', timeoutMs, () => this.finishPrompt(leg, commandId, null)),
    );
    this.pressDigits(leg, leg.queuedDigits);
  }

  /** A stopped or replaced prompt emits no prompt.ended. */
  stopPlayback(leg: Leg): void {
    this.legs.clearTimers(leg, ['prompt']);
    this.legs.updateLeg(leg, {prompt: null, promptClip: null});
  }

  pressDigits(leg: Leg, [digit, ...queuedDigits]: string[]): boolean {
    if (digit === undefined || !leg.prompt?.isGathering) {
      return false;
    }
    leg.queuedDigits = queuedDigits;
    this.finishPrompt(leg, leg.prompt.commandId, digit);
    return true;
  }

  setHold(leg: Leg, isHeld: boolean): void {
    if (!isHeld) {
      this.legs.updateLeg(leg, {holdClip: null});
    } else if (!leg.holdClip) {
      this.legs.updateLeg(leg, {holdClip: this.createClip({type: 'music'})});
      this.logHeardAudio([leg], {type: 'music', text: '', sourceLegId: null});
    }
  }

  recordVoicemail(leg: Leg, params: TelephonyParams<'recordVoicemail'>): void {
    const {commandId, text, maxSeconds} = params;
    this.startPrompt(leg, {commandId, text, isGathering: false}, () => {
      this.legs.updateLeg(leg, {prompt: null, promptClip: this.createClip({type: 'beep'})});
      this.recorder.startVoicemail(leg, commandId);
      this.legs.setTimer(leg, 'state', maxSeconds * SECOND_MS, () =>
        this.signaling.endLeg(leg, 'command', commandId),
      );
    });
    this.legs.setConference(leg, null);
    this.setHold(leg, false);
  }

  /** A phone leg receives the digits. An app leg sends them to the legs that hear it. */
  sendDigits(leg: Leg, digits: string): void {
    assertAnswered(leg);
    const clip = this.createClip({type: 'digits', digits});
    const audio = {type: 'digits', text: digits} as const;
    if (leg.kind === 'app') {
      this.legs.updateLeg(leg, {speechClip: clip});
      this.logHeardAudio(listListeningLegs(leg), {...audio, sourceLegId: leg.legId});
    } else {
      this.legs.updateLeg(leg, {digitsClip: clip});
      this.logHeardAudio([leg], {...audio, sourceLegId: null});
    }
  }

  /** The transcript segment is emitted when the line starts. */
  speakLine(leg: Leg, text: string): void {
    assertAnswered(leg);
    if (!hasMedia(leg)) {
      return;
    }
    const voice = leg.kind === 'app' ? 'agent' : 'customer';
    const speechClip = this.createClip({type: 'speech', text, voice});
    this.legs.updateLeg(leg, {speechClip});
    this.logHeardAudio(listListeningLegs(leg), {type: 'speech', text, sourceLegId: leg.legId});
    leg.voicemail?.lines.push(text);
    if (leg.isTranscribing) {
      const timing = {startedAt: speechClip.startedAt, durationMs: getSpeechDurationMs(text)};
      this.legs.emitEvent(leg, {type: 'transcript.segment', commandId: null, text, ...timing});
    }
  }

  playTone(leg: Leg, frequencyHz: number, levelDbfs: number): void {
    this.legs.updateLeg(leg, {toneClip: this.createClip({type: 'tone', frequencyHz, levelDbfs})});
  }

  private startPrompt(leg: Leg, prompt: NonNullable<Leg['prompt']>, onSpoken: () => void): void {
    assertAnswered(leg);
    const {text} = prompt;
    const promptClip = this.createClip({type: 'speech', text, voice: 'system'});
    this.legs.updateLeg(leg, {prompt, promptClip});
    this.logHeardAudio([leg], {type: 'prompt', text, sourceLegId: null});
    this.legs.setTimer(leg, 'prompt', getSpeechDurationMs(text), () => {
      this.legs.updateLeg(leg, {promptClip: null});
      onSpoken();
    });
  }

  private finishPrompt(leg: Leg, commandId: string, digit: string | null): void {
    this.stopPlayback(leg);
    this.legs.emitEvent(leg, {type: 'prompt.ended', commandId, digit});
  }

  private createClip(sound: Sound): Clip {
    return {sound, startedAt: this.scheduler.getTime()};
  }

  private logHeardAudio(listeners: Leg[], audio: Omit<HeardAudio, 'at'>): void {
    for (const listener of listeners) {
      listener.heardAudio.push({...audio, at: this.scheduler.getTime()});
    }
  }
}
