import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {SERVER_TIMESTAMP} from '@core/backend';
import {useDatabase} from '@core/data';
import {useSession} from '@core/session';
import {
  DO_NOT_CALL_DISPOSITION_ID,
  getWrapUpId,
  MAX_NOTE_LENGTH,
  type Call,
  type EpochMs,
} from '@domain';
import {useConfirmDiscard, useToast} from '@shared/components';
import {useSchemaForm} from '@shared/forms';
import {useGetNow} from '@shared/hooks';
import {getDeviceTimezone, parseWallClock} from '@shared/utils';

import {useWrapUpDraft} from './useWrapUpDrafts';

export type WrapUpControl = ReturnType<typeof useWrapUpForm>['control'];

function createWrapUpSchema(getNow: () => EpochMs) {
  return z
    .object({
      disposition: z.string().min(1, 'call.wrapUp.dispositionRequired'),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      callbackTime: z.string().nullable(),
    })
    .transform(({disposition, note, callbackTime}) => ({
      disposition,
      note,
      callbackAt:
        callbackTime && disposition !== DO_NOT_CALL_DISPOSITION_ID
          ? parseWallClock(callbackTime, getDeviceTimezone())
          : null,
    }))
    .refine(({callbackAt}) => callbackAt === null || callbackAt > getNow(), {
      path: ['callbackTime'],
      error: 'call.wrapUp.callbackInPast',
    });
}

export function useWrapUpForm({id: callId, customerPhone}: Call) {
  const {t} = useTranslation();
  const {userId: agentId} = useSession();
  const {showSuccess} = useToast();
  const {draft, hasDraft, updateDraft, discardDraft} = useWrapUpDraft(callId);
  const database = useDatabase();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  function closeWrapUp() {
    discardDraft();
    // The next call may already have taken over this route.
    const topParams = navigation.getState()?.routes.at(-1)?.params;
    if (isEqual(topParams, {callId})) {
      navigation.goBack();
    }
  }

  const form = useSchemaForm({
    schema: createWrapUpSchema(useGetNow()),
    defaultValues: draft,
    async onSubmit(values) {
      const wrapUp = {...values, callId, agentId, savedAt: SERVER_TIMESTAMP} as const;
      await database.setDocument('wrapUps', getWrapUpId(callId, agentId), wrapUp);
      showSuccess(t(values.callbackAt ? 'call.wrapUp.savedWithCallback' : 'call.wrapUp.saved'));
      closeWrapUp();
    },
  });
  const {watch} = form;

  useEffect(() => {
    const subscription = watch((values, {name}) => name && updateDraft(values));
    return subscription.unsubscribe;
  }, [updateDraft, watch]);

  async function skipWrapUp() {
    if (!hasDraft || (await confirmDiscard())) {
      closeWrapUp();
    }
  }

  const canScheduleCallback =
    customerPhone !== null && watch('disposition') !== DO_NOT_CALL_DISPOSITION_ID;

  return {...form, canScheduleCallback, skipWrapUp};
}
