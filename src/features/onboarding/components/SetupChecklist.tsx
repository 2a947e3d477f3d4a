import {useTranslation} from 'react-i18next';

import {useOpenRoute} from '@core/registry';
import {
  Banner,
  Button,
  Column,
  Headline,
  IconTile,
  ListGroup,
  ListRow,
  ProgressBar,
} from '@shared/components';

import type {SetupProgress, SetupStep} from '../hooks/useSetupProgress';

const STEP_TILE_SIZE = 34;

function StepRow({step, index, isNext}: {step: SetupStep; index: number; isNext: boolean}) {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const {name, summary, link} = step;
  const title = t(`onboarding.steps.${name}.title`);
  const openStep = link && (() => openRoute(link));
  return (
    <ListRow
      leading={
        summary ? (
          <IconTile isRound size={STEP_TILE_SIZE} icon="check" tone="success" />
        ) : (
          <IconTile isRound size={STEP_TILE_SIZE} text={String(index + 1)} />
        )
      }
      title={title}
      subtitle={summary || t(`onboarding.steps.${name}.hint`)}
      aria-label={summary ? t('onboarding.doneLabel', {title, summary}) : undefined}
      action={
        isNext &&
        openStep && <Button size="small" label={t('onboarding.start')} onPress={openStep} />
      }
      onPress={openStep}
    />
  );
}

export function SetupChecklist({progress}: {progress: SetupProgress}) {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const {steps, doneCount, hasAssignedNumber, firstNumberId: numberId} = progress;
  const nextStep = steps.find(({summary}) => !summary);
  const progressText = t('onboarding.progress', {doneCount, stepCount: steps.length});
  const connectedStage = nextStep ? 'connected' : 'complete';

  return (
    <>
      <Column padding="xs">
        <Headline
          title={t(`onboarding.headlines.${hasAssignedNumber ? connectedStage : 'start'}`)}
          subtitle={progressText}
        />
        <ProgressBar progress={doneCount / steps.length} label={progressText} />
      </Column>
      {numberId !== undefined && !hasAssignedNumber && nextStep?.name !== 'queue' && (
        <Banner
          tone="warning"
          message={t('onboarding.unassignedNumber')}
          action={{
            label: t('onboarding.assignNumber'),
            onPress: () => openRoute({name: 'NumberDetail', params: {numberId}}),
          }}
        />
      )}
      <ListGroup>
        {steps.map((step, index) => (
          <StepRow key={step.name} step={step} index={index} isNext={step === nextStep} />
        ))}
      </ListGroup>
    </>
  );
}
