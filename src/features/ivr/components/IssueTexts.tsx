import type {ViewStyle} from 'react-native';

import {Caption, Icon, Row} from '@shared/components';
import {useTheme} from '@shared/theme';

/** Returns the style that marks a card with issues. An outline does not move the card's content. */
export function useIssueOutline(texts: string[]): ViewStyle | null {
  const {colors} = useTheme();
  return texts.length > 0
    ? {outlineWidth: 1.5, outlineStyle: 'solid', outlineColor: colors.danger}
    : null;
}

const TONE_ICONS = {danger: 'alert-circle-outline', warning: 'alert-outline'} as const;

interface IssueTextsProps {
  texts: string[];
  tone?: keyof typeof TONE_ICONS;
}

export function IssueTexts({texts, tone = 'danger'}: IssueTextsProps) {
  return texts.map(text => (
    <Row key={text} gap="xs" align="flex-start">
      <Icon name={TONE_ICONS[tone]} size={18} color={tone} />
      <Caption color={tone}>{text}</Caption>
    </Row>
  ));
}
