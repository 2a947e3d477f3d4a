import {useTranslation} from 'react-i18next';

import {convertToPlainPunctuation, type SmsSegments} from '@domain';
import {Banner} from '@shared/components';

const CHARACTER_KINDS = [
  {kind: 'quote', pattern: /[‘’“”]/},
  {kind: 'dash', pattern: /[–—]/},
  {kind: 'invisible', pattern: /^[\s\p{C}]+$/u},
] as const;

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
  const kind = CHARACTER_KINDS.find(({pattern}) => pattern.test(character))?.kind ?? 'other';
  const subject = t(`messages.composer.characters.${kind}`, {character});
  const convertAction = {
    label: t('messages.composer.usePlainPunctuation'),
    onPress: () => onChangeBody(convertToPlainPunctuation(body)),
  };
  return (
    <Banner
      icon="format-quote-close"
      message={t('messages.composer.encodingHint', {subject})}
      action={irreplaceableCharacter ? undefined : convertAction}
    />
  );
}
