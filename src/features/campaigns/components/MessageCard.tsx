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
  const {value: body, onChange} = useFormField(control, 'body');
  // Counted from the end, so that it stays valid after an insertion.
  const lengthAfterCursor = useRef(0);
  const segments = useMemo(
    () => countSmsSegments(renderMergeTags(body, recipient)),
    [body, recipient],
  );
  const templateSegments = useMemo(() => countSmsSegments(body), [body]);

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
        counter={<SegmentCounter segments={segments} minSegmentCount={1} />}
        onSelectionChange={({nativeEvent}) => {
          lengthAfterCursor.current = Math.max(0, body.length - nativeEvent.selection.end);
        }}
      />
      <ChipRow>
        {MERGE_TAGS.map(({name, field}) => (
          <Chip
            key={name}
            icon="plus"
            label={t(`campaigns.editor.mergeTags.${field}`)}
            onPress={() =>
              onChange(insertText(body, `{${name}}`, body.length - lengthAfterCursor.current))
            }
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
