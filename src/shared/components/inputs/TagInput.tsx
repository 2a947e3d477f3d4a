import {compact, uniqBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {matchesSearch} from '@shared/utils';

import type {InputProps} from './Field';
import {TextField} from './TextField';
import {Chip, ChipRow} from '../buttons/Chip';
import {LinkButton} from '../buttons/LinkButton';
import {Column} from '../primitives/Flex';

const MAX_SUGGESTION_COUNT = 6;

export interface TagInputProps extends InputProps<string[]> {
  placeholder?: string;
  suggestions?: readonly string[];
}

/** Appends the comma-separated tags in text, skipping those that tags has in any letter case. */
function appendTags(tags: string[], text: string): string[] {
  const typedTags = compact(text.split(',').map(tag => tag.trim()));
  return uniqBy([...tags, ...typedTags], tag => tag.toLowerCase());
}

/** value includes the text being typed, so submitting the form before pressing Add loses nothing. */
export function TagInput({value, onChange, suggestions = [], ...fieldProps}: TagInputProps) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState({text: '', tags: [] as string[]});
  const addedTags = value.filter(tag => !draft.tags.includes(tag));
  const matchingSuggestions = suggestions
    .filter(tag => !addedTags.includes(tag) && matchesSearch(tag, draft.text))
    .slice(0, MAX_SUGGESTION_COUNT);

  function commitTags(text: string) {
    setDraft({text: '', tags: []});
    onChange(appendTags(addedTags, text));
  }

  function updateDraft(text: string) {
    const tags = appendTags(addedTags, text);
    setDraft({text, tags: tags.slice(addedTags.length)});
    onChange(tags);
  }

  return (
    <Column gap="sm">
      <TextField
        {...fieldProps}
        type="identifier"
        value={draft.text}
        onChangeText={text => (text.includes(',') ? commitTags(text) : updateDraft(text))}
        onSubmitEditing={() => commitTags(draft.text)}
        submitBehavior="submit"
        trailing={
          draft.text !== '' && (
            <LinkButton label={t('common.add')} onPress={() => commitTags(draft.text)} />
          )
        }
      />
      {addedTags.length + matchingSuggestions.length > 0 && (
        <ChipRow>
          {addedTags.map(label => (
            <Chip
              key={label}
              label={label}
              aria-label={t('common.inputs.removeItem', {label})}
              trailingIcon="close"
              isSelected
              isDisabled={fieldProps.isDisabled}
              onPress={() => onChange(value.filter(tag => tag !== label))}
            />
          ))}
          {matchingSuggestions.map(label => (
            <Chip
              key={label}
              label={label}
              aria-label={t('common.inputs.addItem', {label})}
              icon="plus"
              isDisabled={fieldProps.isDisabled}
              onPress={() => commitTags(label)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
