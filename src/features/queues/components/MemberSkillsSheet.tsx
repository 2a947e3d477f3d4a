import {union} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {listSkills, memberSkillsSchema, type User} from '@domain';
import {Avatar} from '@shared/components';
import {FormSheet, FormTagInput} from '@shared/forms';

interface MemberSkillsSheetProps {
  user: User;
  users: User[];
  /** Suggested first. */
  requiredSkills: string[];
  onClosed: () => void;
}

export function MemberSkillsSheet({user, users, requiredSkills, onClosed}: MemberSkillsSheetProps) {
  const {t} = useTranslation();
  const sendCommand = useSendCommand();
  return (
    <FormSheet
      title={user.name}
      subtitle={t('queues.skills.hint')}
      leading={<Avatar name={user.name} />}
      schema={memberSkillsSchema}
      defaultValues={{skills: user.skills}}
      submitLabel={t('queues.skills.save')}
      onSubmit={({skills}) => sendCommand('setMemberSkills', {userId: user.id, skills})}
      onClosed={onClosed}>
      {({control}) => (
        <FormTagInput
          control={control}
          name="skills"
          label={t('queues.skills.label')}
          placeholder={t('queues.skills.placeholder')}
          suggestions={union(requiredSkills, listSkills(users))}
        />
      )}
    </FormSheet>
  );
}
