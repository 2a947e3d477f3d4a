import notifeeModule, {AndroidForegroundServiceType, EventType} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';

import {FakePermissions} from '@dev/testing/app/fakes/FakePermissions';
import {setAppState} from '@dev/testing/app/fakes/setAppState';

import {NotifeeNotifications} from './NotifeeNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const notifee = jest.mocked(notifeeModule);
const {FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_SPECIAL_USE} =
  AndroidForegroundServiceType;

const CONTENT = {title: 'Lena Weber', body: 'Support', channelName: 'Calls'};
const MESSAGE = {...CONTENT, id: 'message-1', channelId: 'messages', payload: {threadId: 't1'}};
const CALL = {
  ...CONTENT,
  callId: 'call-1',
  offerId: 'offer-1',
  answerLabel: 'Answer',
  declineLabel: 'Decline',
  timeoutMs: 20_000,
};

function createNotifications(permissions = new FakePermissions()) {
  return new NotifeeNotifications(permissions);
}

function getLastDisplayed() {
  return notifee.displayNotification.mock.lastCall![0];
}

function emitBackgroundPress(actionId: string) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall!;
  return handleEvent({
    type: actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS,
    detail: {notification: getLastDisplayed(), pressAction: {id: actionId}},
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Date, 'now').mockReturnValue(0);
  notifee.getInitialNotification.mockResolvedValue(null);
  AppState.currentState = 'background';
});

describe('incoming call', () => {
  it('displays a full-screen call notification in the background', async () => {
    await createNotifications().showIncomingCall(CALL);

    expect(getLastDisplayed().android).toMatchObject({
      category: 'call',
      timeoutAfter: 20_000,
      fullScreenAction: {launchActivity: 'default'},
      actions: [
        {title: 'Decline', pressAction: {id: 'decline'}},
        {title: 'Answer', pressAction: {id: 'answer', launchActivity: 'default'}},
      ],
    });
  });

  it('defers the notification until the app leaves the foreground', async () => {
    AppState.currentState = 'active';
    await createNotifications().showIncomingCall(CALL);
    expect(notifee.displayNotification).not.toHaveBeenCalled();

    jest.spyOn(Date, 'now').mockReturnValue(5_000);
    await setAppState('background');

    expect(getLastDisplayed().android?.timeoutAfter).toBe(15_000);
  });

  it('drops a deferred notification when the call is cancelled', async () => {
    AppState.currentState = 'active';
    const notifications = createNotifications();
    await notifications.showIncomingCall(CALL);

    await notifications.cancelIncomingCall();
    await setAppState('background');

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('runs a cancellation after a display that is still in progress', async () => {
    const notifications = createNotifications();
    let cancellation;
    notifee.createChannel.mockImplementationOnce(async ({id}) => {
      cancellation = notifications.cancelIncomingCall();
      return id;
    });

    await notifications.showIncomingCall(CALL);
    await cancellation;

    expect(notifee.cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
      notifee.displayNotification.mock.invocationCallOrder[0]!,
    );
  });

  it.each(['answer', 'decline'])('reports %s pressed in the background', async type => {
    const notifications = createNotifications();
    const onAction = jest.fn();
    notifications.subscribeToCallActions(onAction);
    await notifications.showIncomingCall(CALL);

    await emitBackgroundPress(type);

    expect(onAction.mock.calls).toEqual([[{type, callId: 'call-1', offerId: 'offer-1'}]]);
  });

  it('delivers a cold-start answer once to a later subscriber', async () => {
    await createNotifications().showIncomingCall(CALL);
    notifee.getInitialNotification.mockResolvedValue({
      notification: getLastDisplayed(),
      pressAction: {id: 'answer'},
    });
    const restartedNotifications = createNotifications();
    await emitBackgroundPress('answer');
    const onAction = jest.fn();

    restartedNotifications.subscribeToCallActions(onAction);

    expect(onAction.mock.calls).toEqual([[{type: 'answer', callId: 'call-1', offerId: 'offer-1'}]]);
  });

  it('does not answer when only the notification body is pressed', async () => {
    const notifications = createNotifications();
    const onAction = jest.fn();
    notifications.subscribeToCallActions(onAction);
    await notifications.showIncomingCall(CALL);

    await emitBackgroundPress('default');

    expect(onAction).not.toHaveBeenCalled();
  });
});

describe('ordinary notification', () => {
  it('reports the payload when pressed', async () => {
    const notifications = createNotifications();
    const onPress = jest.fn();
    notifications.subscribeToPresses(onPress);
    await notifications.showNotification(MESSAGE);

    await emitBackgroundPress('default');

    expect(onPress.mock.calls).toEqual([[{threadId: 't1'}]]);
  });

  it.each([
    ['android', 'Ask &lt;Tom&gt; &amp; Ana'],
    ['ios', 'Ask <Tom> & Ana'],
  ] as const)('keeps markup characters literal on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNotifications().showNotification({...MESSAGE, body: 'Ask <Tom> & Ana'});

    expect(getLastDisplayed().body).toBe(expectedBody);
  });
});

describe('foreground service', () => {
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  it('starts with the special-use and microphone types', async () => {
    await createNotifications().startForegroundService(CONTENT);

    expect(getLastDisplayed().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
    });
  });

  it('adds the microphone type only after that permission is granted', async () => {
    const permissions = new FakePermissions();
    permissions.setStatus('microphone', 'blocked');
    await createNotifications(permissions).startForegroundService(CONTENT);
    expect(getLastDisplayed().android?.foregroundServiceTypes).toEqual([
      FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
    ]);

    permissions.setStatus('microphone', 'granted');
    await setAppState('active');

    expect(getLastDisplayed().android?.foregroundServiceTypes).toContain(
      FOREGROUND_SERVICE_TYPE_MICROPHONE,
    );
  });

  it('defers a background start until the app is in the foreground', async () => {
    AppState.currentState = 'background';
    await createNotifications().startForegroundService(CONTENT);
    expect(notifee.displayNotification).not.toHaveBeenCalled();

    await setAppState('active');

    expect(getLastDisplayed().android?.asForegroundService).toBe(true);
  });

  it('keeps its task pending in the background until it is stopped', async () => {
    const notifications = createNotifications();
    await notifications.startForegroundService(CONTENT);
    const [runTask] = notifee.registerForegroundService.mock.lastCall!;
    const onTaskFinished = jest.fn();
    void runTask(getLastDisplayed()).then(onTaskFinished);

    await setAppState('background');
    expect(onTaskFinished).not.toHaveBeenCalled();
    await notifications.stopForegroundService();

    expect(onTaskFinished).toHaveBeenCalled();
  });

  it('stops the native service once when stopped twice', async () => {
    const notifications = createNotifications();
    await notifications.startForegroundService(CONTENT);

    await notifications.stopForegroundService();
    await notifications.stopForegroundService();

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('displays nothing on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNotifications().startForegroundService(CONTENT);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
