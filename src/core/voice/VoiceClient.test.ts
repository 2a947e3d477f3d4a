import type {VoiceSession} from '@domain';

import type {AudioPeer} from './AudioPeer';
import {ICE_GATHERING_TIMEOUT_MS} from './signaling';
import {VoiceClient} from './VoiceClient';
import {CONNECT_TIMEOUT_MS, INTERRUPTION_TIMEOUT_MS} from './VoiceConnection';

const SESSION: VoiceSession = {
  url: 'https://carrier.example/voice',
  token: 'leg-token',
  expiresAt: 0,
  iceServers: [{urls: 'turn:carrier.example'}],
};

class FakePeerConnection extends EventTarget {
  connectionState = 'new';
  iceGatheringState = 'complete';
  localDescription = {sdp: 'offer-sdp'};
  setLocalDescription = jest.fn(async () => {});
  setRemoteDescription = jest.fn(async () => {});

  setConnectionState(state: string) {
    this.connectionState = state;
    this.dispatchEvent(new Event('connectionstatechange'));
  }
}

function buildPeer() {
  return {connection: new FakePeerConnection(), microphoneTrack: {enabled: true}, close: jest.fn()};
}

function createClient() {
  const peer = buildPeer();
  const createPeer = jest.fn(async (): Promise<AudioPeer> => peer);
  return {client: new VoiceClient(createPeer), createPeer, peer};
}

/** Runs connect() up to the ICE checks. result resolves to 'connected' or the error code. */
async function startConnecting(client: VoiceClient, options?: {isMuted: boolean}) {
  const result = client.connect(SESSION, options).then(
    () => 'connected',
    error => error.code,
  );
  await jest.advanceTimersByTimeAsync(0);
  return {result};
}

async function createConnectedClient() {
  const fixture = createClient();
  await startConnecting(fixture.client);
  fixture.peer.connection.setConnectionState('connected');
  return fixture;
}

const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockClear().mockImplementation(async () => new Response('answer-sdp', {status: 201}));
});

afterEach(() => jest.useRealTimers());

describe('connect', () => {
  it('posts one SDP offer with the bearer token and applies the answer', async () => {
    const {peer} = await createConnectedClient();

    expect(fetchMock).toHaveBeenCalledTimes(1);
    expect(fetchMock).toHaveBeenCalledWith('https://carrier.example/voice', {
      method: 'POST',
      headers: {Authorization: 'Bearer leg-token', 'Content-Type': 'application/sdp'},
      body: 'offer-sdp',
      signal: expect.anything(),
    });
    expect(peer.connection.setRemoteDescription).toHaveBeenCalledWith({
      type: 'answer',
      sdp: 'answer-sdp',
    });
  });

  it('reports connected only after ICE connects', async () => {
    const {client, peer} = createClient();

    const {result} = await startConnecting(client);
    expect(client.state.getValue()).toBe('connecting');
    peer.connection.setConnectionState('connected');

    expect(await result).toBe('connected');
    expect(client.state.getValue()).toBe('connected');
  });

  it('posts the offer after the gathering timeout when ICE gathering stalls', async () => {
    const {client, peer} = createClient();
    peer.connection.iceGatheringState = 'gathering';

    await startConnecting(client);
    expect(fetchMock).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(ICE_GATHERING_TIMEOUT_MS);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  it('does not wait for ICE gathering without ICE servers', async () => {
    const {client, peer} = createClient();
    peer.connection.iceGatheringState = 'gathering';

    void client.connect({...SESSION, iceServers: []});
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  it('rejects with microphoneUnavailable when the peer cannot be created', async () => {
    const {client, createPeer} = createClient();
    createPeer.mockRejectedValue(new Error('Permission denied'));

    const {result} = await startConnecting(client);

    expect(await result).toBe('microphoneUnavailable');
    expect(client.state.getValue()).toBe('idle');
  });

  it('rejects with signalingFailed and closes the peer when the token is refused', async () => {
    const {client, peer} = createClient();
    fetchMock.mockResolvedValue(new Response('', {status: 401}));

    const {result} = await startConnecting(client);

    expect(await result).toBe('signalingFailed');
    expect(peer.close).toHaveBeenCalledTimes(1);
  });

  it('rejects with connectionFailed when ICE never connects', async () => {
    const {result} = await startConnecting(createClient().client);

    jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

    expect(await result).toBe('connectionFailed');
  });

  it('closes the previous connection and ignores its later events', async () => {
    const {client, createPeer, peer: previousPeer} = await createConnectedClient();
    createPeer.mockResolvedValue(buildPeer());

    await startConnecting(client);
    previousPeer.connection.setConnectionState('closed');

    expect(previousPeer.close).toHaveBeenCalledTimes(1);
    expect(client.state.getValue()).toBe('connecting');
  });
});

describe('mute', () => {
  it('disables the microphone track', async () => {
    const {client, peer} = await createConnectedClient();

    client.setMuted(true);

    expect(peer.microphoneTrack.enabled).toBe(false);
  });

  it('applies isMuted before media flows', async () => {
    const {client, peer} = createClient();

    await startConnecting(client, {isMuted: true});

    expect(peer.microphoneTrack.enabled).toBe(false);
  });
});

describe('connection loss', () => {
  it('recovers from a short interruption', async () => {
    const {client, peer} = await createConnectedClient();

    peer.connection.setConnectionState('disconnected');
    expect(client.state.getValue()).toBe('interrupted');
    peer.connection.setConnectionState('connected');
    jest.advanceTimersByTime(INTERRUPTION_TIMEOUT_MS);

    expect(client.state.getValue()).toBe('connected');
  });

  it('reports lost when an interruption outlasts its timeout', async () => {
    const {client, peer} = await createConnectedClient();

    peer.connection.setConnectionState('disconnected');
    jest.advanceTimersByTime(INTERRUPTION_TIMEOUT_MS);

    expect(client.state.getValue()).toBe('lost');
    expect(peer.close).toHaveBeenCalledTimes(1);
  });

  it('reports lost when ICE fails', async () => {
    const {client, peer} = await createConnectedClient();

    peer.connection.setConnectionState('failed');

    expect(client.state.getValue()).toBe('lost');
  });
});

describe('disconnect', () => {
  it('closes the peer once when called twice', async () => {
    const {client, peer} = await createConnectedClient();

    client.disconnect();
    client.disconnect();

    expect(peer.close).toHaveBeenCalledTimes(1);
    expect(client.state.getValue()).toBe('idle');
  });

  it('releases a microphone that opens after the attempt was cancelled', async () => {
    const {client, peer} = createClient();

    const connecting = client.connect(SESSION);
    client.disconnect();

    await expect(connecting).rejects.toMatchObject({code: 'cancelled'});
    expect(peer.close).toHaveBeenCalledTimes(1);
    expect(fetchMock).not.toHaveBeenCalled();
  });
});
