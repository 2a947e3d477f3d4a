import {useEffect, useState} from 'react';

import {useAsyncAction} from '@core/data';
import {useObservable} from '@core/observable';
import {requireMicrophone} from '@core/permissionStatus';
import {useServices} from '@core/services';
import {useCurrentUser} from '@core/workspace';
import {SECOND_MS} from '@domain';
import {useToast} from '@shared/components';

const TEST_DURATION_MS = 10 * SECOND_MS;
/** About -42 dBFS, which is above the noise of a quiet room. */
const SPEECH_LEVEL = 0.3;

export type MicrophoneTestState = 'idle' | 'inCall' | 'listening' | 'detected' | 'silent';

/** Metering ends after TEST_DURATION_MS, on unmount, or as soon as a call needs the microphone. */
export function useMicrophoneTest() {
  const {microphoneMeter, permissions, voice} = useServices();
  const {showError} = useToast();
  const hasAudioLeg = useObservable(voice.state) === 'connected';
  const isInCall = useCurrentUser().activeCallId !== null || hasAudioLeg;
  const [isRequested, setIsRequested] = useState(false);
  const [level, setLevel] = useState(0);
  const [result, setResult] = useState<'idle' | 'detected' | 'silent'>('idle');
  const isRunning = isRequested && !isInCall;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timeoutId = setTimeout(() => {
      setIsRequested(false);
      setResult(previous => (previous === 'idle' ? 'silent' : previous));
    }, TEST_DURATION_MS);
    const metering = microphoneMeter
      .startMetering(measuredLevel => {
        setLevel(measuredLevel);
        if (measuredLevel >= SPEECH_LEVEL) {
          setResult('detected');
        }
      })
      .catch(error => {
        setIsRequested(false);
        showError(error);
      });
    return () => {
      clearTimeout(timeoutId);
      setIsRequested(false);
      void metering.then(stopMetering => stopMetering?.());
    };
  }, [isRunning, microphoneMeter, showError]);

  const start = useAsyncAction(async () => {
    await requireMicrophone(permissions);
    setLevel(0);
    setResult('idle');
    setIsRequested(true);
  });

  function getState(): MicrophoneTestState {
    if (isInCall) {
      return 'inCall';
    }
    return isRunning && result === 'idle' ? 'listening' : result;
  }

  return {
    state: getState(),
    level: isRunning ? level : 0,
    isRunning,
    startTest: start.execute,
    stopTest: () => setIsRequested(false),
  };
}
