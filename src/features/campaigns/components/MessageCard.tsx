import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {
  countSmsSegments,
  MAX_DRAFT_BODY_LENGTH,
  MERGE_TAGS,
  renderMergeTags,
  type MergeFields,
} from '@domain';
import {EncodingHint, SegmentCounter} from '@features/messages';
import {Card, Chip, ChipRow} from '@shared/components';
import {FormTextField, useFormField} from '@shared/forms';

import {MergeTagText} from './MergeTagText';
import type {CampaignControl} from '../services/campaignForm';

interface MessageCardProps {
  control: CampaignControl;
  /** The counter measures the body that this recipient would get. */
  recipient: MergeFields | undefined;
}

/** Inserts text at index, with a space before it if it would otherwise join a word. */
function insertText(body: string, text: string, index: number): string {
  const before = body.slice(0, index);
  return `${before}${/\S$/.test(before) ? ' ' : ''}${text}${body.slice(index)}`;
}

export function MessageCard({control, recipient}: MessageCardProps) {
  const {t} = useTranslation();
  const {value: body, onChange, error} = useFormField(control, 'body');
  // Null until the input has reported a selection.
  const cursorIndex = useRef<number | null>(null);
  const segments = useMemo(
    () => countSmsSegments(renderMergeTags(body, recipient)),
    [body, recipient],
  );
  const templateSegments = useMemo(() => countSmsSegments(body), [body]);

  function insertMergeTag(name: string) {
    const index = cursorIndex.current ?? body.length;
    const nextBody = insertText(body, `{${name}}`, index);
    cursorIndex.current = index + nextBody.length - body.length;
    onChange(nextBody);
  }

  return (
    <Card title={t('campaigns.editor.message')}>
      <FormTextField
        control={control}
        name="body"
        label={t('campaigns.editor.message')}
        isLabelHidden
        multiline
        placeholder={t('campaigns.editor.messagePlaceholder')}
        maxLength={MAX_DRAFT_BODY_LENGTH}
        counter={!error && <SegmentCounter segments={segments} minSegmentCount={1} />}
        onSelectionChange={({nativeEvent}) => {
          cursorIndex.current = nativeEvent.selection.end;
        }}>
        <MergeTagText body={body} />
      </FormTextField>
      <ChipRow>
        {MERGE_TAGS.map(({name, field}) => (
          <Chip
            key={name}
            icon="plus"
            label={t(`campaigns.editor.mergeTags.${field}`)}
            onPress={() => insertMergeTag(name)}
          />
        ))}
        {!/\bSTOP\b/.test(body) && (
          <Chip
            icon="plus"
            label={t('campaigns.editor.addOptOutLine')}
            onPress={() =>
              onChange(insertText(body, t('campaigns.editor.optOutLine'), body.length))
            }
          />
        )}
      </ChipRow>
      <EncodingHint body={body} segments={templateSegments} onChangeBody={onChange} />
    </Card>
  );
}
