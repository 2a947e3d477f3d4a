import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useIsSmallScreen} from '@shared/hooks';

import {Illustration, type IllustrationName} from './Illustration';
import {Button, type ButtonAction} from '../buttons/Button';
import {LinkButton} from '../buttons/LinkButton';
import {Column} from '../primitives/Flex';
import {Text} from '../primitives/Text';

const FULL_LAYOUT = {
  illustrationWidth: 180,
  gap: 'xl',
  textGap: 'sm',
  titleVariant: 'figure',
  messageVariant: 'body',
  buttonProps: {size: 'large', variant: 'primary'},
} as const;
const SMALL_SCREEN_LAYOUT = {
  ...FULL_LAYOUT,
  illustrationWidth: 120,
  gap: 'lg',
  titleVariant: 'header',
} as const;
const COMPACT_LAYOUT = {
  illustrationWidth: 100,
  gap: 'md',
  textGap: 'xxs',
  titleVariant: 'title',
  messageVariant: 'caption',
  buttonProps: {size: 'small', variant: 'tinted'},
} as const;

interface EmptyViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** For use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyView({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyViewProps) {
  const screenLayout = useIsSmallScreen() ? SMALL_SCREEN_LAYOUT : FULL_LAYOUT;
  const layout = isCompact ? COMPACT_LAYOUT : screenLayout;
  return (
    <Column
      gap={layout.gap}
      padding="lg"
      align="center"
      justify="center"
      style={!isCompact && styles.fill}>
      <Illustration name={illustration} width={layout.illustrationWidth} />
      <Column gap={layout.textGap} style={styles.text}>
        <Text role="heading" variant={layout.titleVariant} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={layout.messageVariant} color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} {...layout.buttonProps} />}
      {secondaryAction && <LinkButton {...secondaryAction} />}
    </Column>
  );
}

/** For a search or filter that matches nothing. */
export function NoResultsView({onClear, isCompact}: {onClear?: () => void; isCompact?: boolean}) {
  const {t} = useTranslation();
  return (
    <EmptyView
      illustration="search"
      title={t('common.states.noResultsTitle')}
      message={t('common.states.noResultsMessage')}
      action={onClear && {label: t('common.states.clearFilters'), onPress: onClear}}
      isCompact={isCompact}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1, paddingVertical: 0},
  text: {width: '100%', maxWidth: 320},
});
