import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {routeTargetSchema, type RouteTarget, type TargetDirectory} from '@domain';
import {ListRow, Text} from '@shared/components';
import {bindInput, FormSheet} from '@shared/forms';
import {useDisclosure} from '@shared/hooks';
import {joinDetails} from '@shared/utils';

import {describeTarget} from '../describeTarget';
import {FormTargetFields, UNCHOSEN_TARGET} from './TargetFields';

const targetFormSchema = z.object({target: routeTargetSchema});

interface TargetPickerProps {
  label: string;
  /** Shown in the sheet, under the label. */
  hint?: string;
  value: RouteTarget | null;
  /** A rejection is shown in the sheet. */
  onChange: (target: RouteTarget) => unknown;
  directory: TargetDirectory;
  /** The queue or menu that is being edited, which cannot be its own target. */
  excludedId?: string;
}

/** A ListGroup row that shows a target and opens the sheet that changes it. */
export function TargetPicker({label, hint, value, onChange, ...fieldProps}: TargetPickerProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const description = value && describeTarget(value, fieldProps.directory);
  const subtitle = description ? (
    <>
      {joinDetails(description.title, value.type !== 'voicemail' && description.subtitle)}
      {description.warning ? <Text color="warning">{`\n${description.warning}`}</Text> : null}
    </>
  ) : (
    t('routeTargets.placeholder')
  );

  return (
    <View>
      <ListRow
        icon={description?.icon ?? 'call-split'}
        tone={description?.tone ?? 'warning'}
        title={label}
        subtitle={subtitle}
        subtitleLineCount={value?.type === 'message' ? 3 : undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <FormSheet
          title={label}
          subtitle={hint}
          schema={targetFormSchema}
          defaultValues={{target: value ?? UNCHOSEN_TARGET}}
          onSubmit={({target}) => onChange(target)}
          onClosed={sheet.close}>
          {({control}) => <FormTargetFields {...fieldProps} control={control} name="target" />}
        </FormSheet>
      )}
    </View>
  );
}

export const FormTargetPicker = bindInput(TargetPicker);
