import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  simulateIvr,
  type IvrSimulation,
  type IvrTree,
  type RouteTarget,
  type TargetDirectory,
} from '@domain';
import {describeTarget} from '@features/routeTargets';
import {
  Banner,
  Button,
  ButtonRow,
  Caption,
  Card,
  Column,
  IconTile,
  Keypad,
  Sheet,
  Text,
} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {i18n} from '@shared/i18n';
import {MIN_TOUCH_SIZE} from '@shared/theme';

const KEY_SIZE = 60;

/** Explains why the latest input did not select an option. Returns null if it did. */
function getFailureText({steps}: IvrSimulation): string | null {
  const step = steps.at(-1);
  if (!step || step.result === 'selected') {
    return null;
  }
  if (step.result === 'timedOut') {
    return i18n.t('ivr.simulation.timedOut');
  }
  return step.digit === null
    ? i18n.t('ivr.simulation.repeatedAfterSilence')
    : i18n.t('ivr.simulation.repeatedAfterKey', {digit: step.digit});
}

function ExitView({target, directory}: {target: RouteTarget; directory: TargetDirectory}) {
  const {t} = useTranslation();
  const {title, subtitle, warning, icon, tone} = describeTarget(target, directory);
  return (
    <>
      <Column accessible aria-live="polite" align="center" gap="sm" padding="lg">
        <IconTile icon={icon} tone={tone} size={64} isRound />
        <Caption>{t('ivr.simulation.reached')}</Caption>
        <Text variant="figure" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
      </Column>
      {warning ? <Banner tone="warning" message={warning} /> : null}
    </>
  );
}

interface SimulationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  tree: IvrTree;
  directory: TargetDirectory;
}

export function SimulationSheet({tree, directory, ...sheetProps}: SimulationSheetProps) {
  const {t} = useTranslation();
  const keySize = useIsSmallScreen() ? MIN_TOUCH_SIZE : KEY_SIZE;
  const [inputs, setInputs] = useState<(string | null)[]>([]);
  const simulation = simulateIvr(tree, inputs);
  const {action, steps} = simulation;
  const failureText = getFailureText(simulation);
  const path = steps.map(({digit}) => digit ?? t('ivr.simulation.silence')).join(' › ');
  const appendInput = (input: string | null) => setInputs(previous => [...previous, input]);
  const restartSimulation = () => setInputs([]);

  const footer = (
    <ButtonRow>
      {action.type === 'prompt' && (
        <Button
          variant="outline"
          label={t('ivr.simulation.staySilent')}
          onPress={() => appendInput(null)}
        />
      )}
      <Button
        variant="tinted"
        label={t('ivr.simulation.restart')}
        isDisabled={steps.length === 0}
        onPress={restartSimulation}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      {...sheetProps}
      title={t('ivr.simulation.title')}
      subtitle={path ? t('ivr.simulation.path', {path}) : t('ivr.simulation.hint')}
      footer={footer}
      onClosed={restartSimulation}>
      {failureText ? <Banner tone="warning" message={failureText} /> : null}
      {action.type === 'prompt' ? (
        <>
          <Card variant="inset" gap="xs" padding="md">
            <Text variant="label" color="textSecondary">
              {action.node.name}
            </Text>
            <Text aria-live="polite">
              {action.node.prompt
                ? t('routeTargets.quotation', {text: action.node.prompt})
                : t('ivr.simulation.noPrompt')}
            </Text>
          </Card>
          <Keypad variant="inset" keySize={keySize} onPressDigit={appendInput} />
        </>
      ) : (
        <ExitView target={action.target} directory={directory} />
      )}
    </Sheet>
  );
}
