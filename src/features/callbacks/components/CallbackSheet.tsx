import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {
  CALLBACK_OWNER_GRACE_MS,
  canManageCallback,
  formatPhone,
  getCallbackClaimBlock,
  SECOND_MS,
  type Callback,
} from '@domain';
import {CallingBlockBanner, ViewContactButton, useStartCall} from '@features/call';
import {Avatar, Banner, Button, ListSkeleton, QueryView, Sheet, Timeline} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';
import {formatDurationUnits} from '@shared/utils';

import {CallbackContext} from './CallbackContext';
import {CallbackManagement} from './CallbackManagement';
import {useClaimCallback} from '../hooks/useClaimCallback';
import {useCallbackNow} from '../hooks/useOpenCallbacks';
import {buildCallbackTimeline} from '../services/buildCallbackTimeline';
import {formatCallbackName, isUndialable} from '../services/formatCallback';

/** Says why the user cannot call. The timeline already explains the other blocks. */
function ClaimBlockBanner({callback}: {callback: Callback}) {
  const {t} = useTranslation();
  const block = getCallbackClaimBlock(callback, useCurrentUser(), useCallbackNow());
  if (block === 'callbackReserved') {
    const duration = formatDurationUnits(CALLBACK_OWNER_GRACE_MS / SECOND_MS);
    return <Banner message={t('callbacks.reserved', {name: callback.ownerName ?? '', duration})} />;
  }
  if (block === 'callbackOutsideQueue') {
    return <Banner message={getErrorMessage({code: block})} />;
  }
  return <CallingBlockBanner />;
}

function ClaimButton({callback}: {callback: Callback}) {
  const {t} = useTranslation();
  const {claimBlock, buttonProps} = useClaimCallback(callback);
  const isDisabled = buttonProps.isDisabled || claimBlock !== null;
  return <Button {...buttonProps} label={t('callbacks.callNow')} isDisabled={isDisabled} />;
}

/** Places an ordinary call, which leaves the closed callback as it is. */
function RedialButton({callback}: {callback: Callback}) {
  const {t} = useTranslation();
  const {placeCall, isPending, isBlocked} = useStartCall();
  return (
    <Button
      icon="phone"
      variant="tinted"
      label={t('callbacks.callAgain')}
      isLoading={isPending}
      isDisabled={isUndialable(callback) || isBlocked}
      onPress={() => placeCall(callback.contactPhone)}
    />
  );
}

function CallbackDetails({callback, onClose}: {callback: Callback; onClose: () => void}) {
  const user = useCurrentUser();
  const now = useCallbackNow();
  const isChangeable = callback.state === 'pending' && callback.waitingCallId === null;
  return (
    <>
      <Timeline items={buildCallbackTimeline(callback, now)} />
      <CallbackContext callback={callback} />
      <ClaimBlockBanner callback={callback} />
      {isChangeable && canManageCallback(callback, user) && (
        <CallbackManagement callback={callback} onCancelled={onClose} />
      )}
    </>
  );
}

interface CallbackSheetProps {
  /** The sheet is open while this is set. */
  callbackId: string | null;
  onClose: () => void;
}

export function CallbackSheet({callbackId, onClose}: CallbackSheetProps) {
  const {t} = useTranslation();
  const query = useDocument('callbacks', callbackId);
  const {data: callback} = query;
  const CallButton = callback?.closedAt ? RedialButton : ClaimButton;
  const loadedProps = callback && {
    leading: <Avatar name={callback.contactName} />,
    title: formatCallbackName(callback),
    subtitle: callback.contactName && formatPhone(callback.contactPhone),
    trailing: <ViewContactButton contactId={callback.contactId} />,
    footer: <CallButton callback={callback} />,
  };
  return (
    <Sheet
      isOpen={callbackId !== null}
      onClose={onClose}
      title={t('callbacks.sheetTitle')}
      {...loadedProps}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} leading="avatar" />} isCompact>
        {data => <CallbackDetails callback={data} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}
