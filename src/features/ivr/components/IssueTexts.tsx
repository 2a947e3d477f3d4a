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

export function IssueTexts({texts}: {texts: string[]}) {
  return texts.map(text => (
    <Row key={text} gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Caption color="danger">{text}</Caption>
    </Row>
  ));
}
