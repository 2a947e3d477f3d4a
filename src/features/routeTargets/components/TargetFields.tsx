import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_PROMPT_LENGTH, type IvrTarget, type RouteTarget} from '@domain';
import {Banner, Column, TextField} from '@shared/components';
import {bindInput} from '@shared/forms';

import {SkillField} from './SkillField';
import {TargetChoices, type TargetChoicesProps} from './TargetChoices';
import {TargetTypeControl} from './TargetTypeControl';

export type {NodeChoice} from './TargetChoices';

/** An empty id or text fails validation, so these cannot be submitted as they are. */
const BLANK_TARGETS: Record<RouteTarget['type'], RouteTarget> = {
  queue: {type: 'queue', id: '', skill: null},
  ivr: {type: 'ivr', id: ''},
  user: {type: 'user', id: ''},
  voicemail: {type: 'voicemail'},
  message: {type: 'message', text: ''},
};

export const UNCHOSEN_TARGET = BLANK_TARGETS.queue;

interface TargetFieldsProps extends Omit<TargetChoicesProps, 'value'> {
  value: IvrTarget;
}

function TargetFields({value, ...choiceProps}: TargetFieldsProps) {
  const {t} = useTranslation();
  const {onChange, error, directory} = choiceProps;
  const type = value.type === 'node' ? 'ivr' : value.type;
  // Returning to a type restores what was chosen or typed for it.
  const [valuesByType, setValuesByType] = useState<Record<typeof type, IvrTarget>>(BLANK_TARGETS);

  function changeType(nextType: typeof type) {
    const nextValuesByType = {...valuesByType, [type]: value};
    setValuesByType(nextValuesByType);
    onChange(nextValuesByType[nextType]);
  }

  return (
    <Column>
      <TargetTypeControl value={type} onChange={changeType} />
      {'id' in value && <TargetChoices {...choiceProps} value={value} />}
      {value.type === 'queue' && (
        <SkillField target={value} directory={directory} onChange={onChange} />
      )}
      {value.type === 'voicemail' && (
        <Banner tone="neutral" message={t('routeTargets.voicemailHint')} />
      )}
      {value.type === 'message' && (
        <TextField
          multiline
          label={t('routeTargets.messageLabel')}
          placeholder={t('routeTargets.messagePlaceholder')}
          hint={t('routeTargets.messageHint')}
          characterLimit={MAX_PROMPT_LENGTH}
          value={value.text}
          error={error}
          onChangeText={text => onChange({type: 'message', text})}
        />
      )}
    </Column>
  );
}

export const FormTargetFields = bindInput(TargetFields);
