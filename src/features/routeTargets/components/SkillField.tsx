import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {listQualifiedMembers, listSkills, type RouteTarget, type TargetDirectory} from '@domain';
import {Banner, Chip, ChipRow, Field} from '@shared/components';

type QueueTarget = Extract<RouteTarget, {type: 'queue'}>;

interface SkillFieldProps {
  target: QueueTarget;
  directory: TargetDirectory;
  onChange: (target: QueueTarget) => void;
}

export function SkillField({target, directory: {queues, users}, onChange}: SkillFieldProps) {
  const {t} = useTranslation();
  const queue = queues.find(({id}) => id === target.id);
  const selectedSkill = target.skill ?? null;
  const skills = listSkills([{skills: compact([selectedSkill])}, ...users]);
  if (!queue || skills.length === 0) {
    return null;
  }
  return (
    <>
      <Field label={t('routeTargets.skillLabel')}>
        <ChipRow>
          {[null, ...skills].map(skill => (
            <Chip
              key={skill ?? ''}
              role="radio"
              label={skill ?? t('common.none')}
              isSelected={skill === selectedSkill}
              onPress={() => onChange({...target, skill})}
            />
          ))}
        </ChipRow>
      </Field>
      {selectedSkill !== null && listQualifiedMembers(queue, users, selectedSkill).length === 0 && (
        <Banner
          tone="warning"
          message={t('routeTargets.skillWarning', {name: queue.name, skill: selectedSkill})}
        />
      )}
    </>
  );
}
