import {useState} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCommand, useDatabase, useSendCommand} from '@core/data';
import {
  findKeywordHits,
  KEYWORD_SEVERITIES,
  KEYWORD_SPEAKERS,
  keywordRuleFieldsSchema,
  MAX_ADVICE_LENGTH,
  type KeywordRule,
  type KeywordRuleFields,
} from '@domain';
import {Badge, Field, ListGroup, Row, TextField, useConfirm, useToast} from '@shared/components';
import {FormSegmentedControl, FormSheet, FormSwitchRow, FormTextField} from '@shared/forms';

const NEW_RULE: KeywordRuleFields = {
  phrase: '',
  speaker: 'anyone',
  severity: 'warning',
  liveAlert: true,
  advice: '',
};

function ExampleField({phrase}: {phrase: string}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const result =
    findKeywordHits(text, [phrase]).length > 0 ? (
      <Badge tone="success" icon="check" label={t('keywords.form.exampleMatches')} />
    ) : (
      <Badge label={t('keywords.form.exampleMisses')} />
    );
  return (
    <TextField
      label={t('keywords.form.example')}
      value={text}
      onChangeText={setText}
      placeholder={t('keywords.form.examplePlaceholder')}
      trailing={text.trim() !== '' && <Row padding="sm">{result}</Row>}
    />
  );
}

function RuleFields({control}: {control: Control<KeywordRuleFields, unknown, KeywordRuleFields>}) {
  const {t} = useTranslation();
  const [phrase, severity, liveAlert, advice] = useWatch({
    control,
    name: ['phrase', 'severity', 'liveAlert', 'advice'],
  });
  return (
    <>
      <FormTextField
        control={control}
        name="phrase"
        autoCapitalize="none"
        label={t('keywords.form.phrase')}
        hint={t('keywords.form.phraseHint')}
      />
      <Field label={t('keywords.form.speaker')}>
        <FormSegmentedControl
          control={control}
          name="speaker"
          role="radio"
          label={t('keywords.form.speaker')}
          options={KEYWORD_SPEAKERS.map(value => ({value, label: t(`keywords.speakers.${value}`)}))}
        />
      </Field>
      <Field
        label={t('keywords.form.severity')}
        hint={t(`keywords.form.severityHints.${severity}`)}>
        <FormSegmentedControl
          control={control}
          name="severity"
          role="radio"
          label={t('keywords.form.severity')}
          options={KEYWORD_SEVERITIES.map(value => ({
            value,
            label: t(`alerts.severities.${value}`),
          }))}
        />
      </Field>
      <ListGroup variant="outlined">
        <FormSwitchRow
          control={control}
          name="liveAlert"
          title={t('keywords.form.liveAlert')}
          subtitle={t('keywords.form.liveAlertHint')}
        />
      </ListGroup>
      {(liveAlert || advice !== '') && (
        <FormTextField
          control={control}
          name="advice"
          multiline
          label={t('keywords.form.advice')}
          placeholder={t('keywords.form.advicePlaceholder')}
          characterLimit={MAX_ADVICE_LENGTH}
        />
      )}
      <ExampleField phrase={phrase} />
    </>
  );
}

export function KeywordRuleSheet({rule, onClosed}: {rule?: KeywordRule; onClosed: () => void}) {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const requestConfirmation = useConfirm();
  const sendCommand = useSendCommand();
  const deleteRule = useCommand('deleteKeywordRule');
  const [newRuleId] = useState(useDatabase().createDocumentId);
  const ruleId = rule?.id ?? newRuleId;

  async function saveRule(fields: KeywordRuleFields) {
    await sendCommand('saveKeywordRule', {ruleId, ...fields});
    showSuccess(t('keywords.saved'));
  }

  async function removeRule({phrase}: KeywordRule) {
    const isConfirmed = await requestConfirmation({
      title: t('keywords.remove.title', {phrase}),
      message: t('keywords.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    return isConfirmed && (await deleteRule.execute({ruleId})).isSuccess;
  }

  return (
    <FormSheet
      title={t(rule ? 'keywords.edit' : 'keywords.create')}
      schema={keywordRuleFieldsSchema}
      defaultValues={rule ?? NEW_RULE}
      submitLabel={t('common.save')}
      onSubmit={saveRule}
      onRemove={rule && (() => removeRule(rule))}
      onClosed={onClosed}>
      {({control}) => <RuleFields control={control} />}
    </FormSheet>
  );
}
