import {useTranslation} from 'react-i18next';

import {convertToPlainPunctuation, type SmsSegments} from '@domain';
import {Banner} from '@shared/components';

const INVISIBLE_CHARACTER_PATTERN = /^[\s\p{C}]+$/u;

interface EncodingHintProps {
  body: string;
  segments: SmsSegments;
  onChangeBody: (body: string) => void;
}

/** Names the character that forces UCS-2, and offers plain punctuation if that restores GSM-7. */
export function EncodingHint({body, segments, onChangeBody}: EncodingHintProps) {
  const {t} = useTranslation();
  const {nonGsmCharacters} = segments;
  const irreplaceableCharacter = nonGsmCharacters.find(
    candidate => convertToPlainPunctuation(candidate) === candidate,
  );
  const character = irreplaceableCharacter ?? nonGsmCharacters[0];
  if (!character) {
    return null;
  }
  const convertAction = {
    label: t('messages.composer.usePlainPunctuation'),
    onPress: () => onChangeBody(convertToPlainPunctuation(body)),
  };
  return (
    <Banner
      icon="format-quote-close"
      message={
        INVISIBLE_CHARACTER_PATTERN.test(character)
          ? t('messages.composer.invisibleCharacterHint')
          : t('messages.composer.encodingHint', {character})
      }
      action={irreplaceableCharacter ? undefined : convertAction}
    />
  );
}
