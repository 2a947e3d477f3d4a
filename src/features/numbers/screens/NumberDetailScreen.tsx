import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {combineResults, useCommand} from '@core/data';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers, useWorkspace} from '@core/workspace';
import {canPlaceCalls, type PhoneNumber, type TargetDirectory} from '@domain';
import {useTargetDirectory} from '@features/routeTargets';
import {
  Banner,
  Button,
  DetailRow,
  ErrorView,
  ListGroup,
  ListSkeleton,
  QueryView,
  Screen,
  Section,
} from '@shared/components';
import {formatInstant} from '@shared/utils';

import {IncomingCallSettings, OutgoingCallSettings} from '../components/CallSettings';
import {NumberHeader, NumberHeaderSkeleton} from '../components/NumberHeader';
import {formatCapabilities, formatMonthlyCost} from '../formatNumberDetails';
import {useReleaseAction} from '../hooks/useReleaseAction';

const BANNER_TONES = {pending: 'primary', failed: 'danger', unassigned: 'warning'} as const;

function StatusBanner({status}: {status: keyof typeof BANNER_TONES}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone={BANNER_TONES[status]}
      title={t(`numbers.statuses.${status}`)}
      message={t(`numbers.detail.messages.${status}`)}
    />
  );
}

function NumberDetails({number, directory}: {number: PhoneNumber; directory: TargetDirectory}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const releaseAction = useReleaseAction(number);
  const purchase = useCommand('purchaseNumber');
  const {state, capabilities, assignedTo} = number;
  return (
    <>
      <NumberHeader number={number} />
      {state !== 'active' && <StatusBanner status={state} />}
      {canPlaceCalls(number) && !assignedTo && <StatusBanner status="unassigned" />}
      {state === 'failed' && (
        <Button
          label={t('numbers.detail.reorder', {price: formatMonthlyCost(number)})}
          isLoading={purchase.isPending}
          onPress={() => purchase.execute({offer: number})}
        />
      )}
      {state !== 'failed' && capabilities.voice && (
        <IncomingCallSettings number={number} directory={directory} />
      )}
      {canPlaceCalls(number) && <OutgoingCallSettings numberId={number.id} />}
      <Section title={t('numbers.detail.about')}>
        <ListGroup>
          <DetailRow label={t('numbers.detail.capabilities')} value={formatCapabilities(number)} />
          <DetailRow label={t('numbers.detail.monthlyCost')} value={formatMonthlyCost(number)} />
          <DetailRow
            label={t('numbers.detail.orderedAt')}
            value={formatInstant(number.createdAt, timezone, 'dateWithYear')}
          />
        </ListGroup>
      </Section>
      <Button {...releaseAction} variant="dangerOutline" />
    </>
  );
}

export function NumberDetailScreen({route}: RouteProps<'NumberDetail'>) {
  const {t} = useTranslation();
  const query = combineResults({numbers: usePhoneNumbers(), directory: useTargetDirectory()});
  // Ordering a failed number again replaces its document, so the screen follows the e164.
  const e164 = useRef<string>(undefined);
  e164.current =
    query.data?.numbers.find(({id}) => id === route.params.numberId)?.e164 ?? e164.current;

  const skeleton = (
    <>
      <NumberHeaderSkeleton />
      <Section title={t('numbers.detail.incoming')}>
        <ListSkeleton rowCount={3} />
      </Section>
    </>
  );
  return (
    <Screen title={t('numbers.detail.title')}>
      <QueryView query={query} skeleton={skeleton}>
        {({numbers, directory}) => {
          const number = numbers.find(candidate => candidate.e164 === e164.current);
          return number ? (
            <NumberDetails number={number} directory={directory} />
          ) : (
            <ErrorView error={{code: 'notFound'}} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
