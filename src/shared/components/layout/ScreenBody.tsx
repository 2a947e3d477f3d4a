import {useContext, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';

import {createStyles, spacing} from '@shared/theme';

import {ContentLayoutContext, DEFAULT_CONTENT_LAYOUT} from './contentLayout';
import {ScrollContent, type ScrollContentProps} from './ScrollContent';
import {FLOATING_ACTION_SIZE} from '../buttons/FloatingActionButton';

export interface ScreenBodyProps extends ScrollContentProps {
  /** "scroll" pads and spaces the children. "fixed" leaves that to a list or nested ScreenBody. */
  layout?: 'scroll' | 'fixed';
  /** Stays above the content: a segmented control, a search field or filter chips. */
  toolbar?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
}

/** The part of a Screen below its header. A pane inside a fixed Screen may render its own. */
export function ScreenBody({
  layout = 'scroll',
  toolbar,
  footer,
  floatingAction,
  ...contentProps
}: ScreenBodyProps) {
  const styles = useStyles();
  const parentLayout = useContext(ContentLayoutContext) ?? DEFAULT_CONTENT_LAYOUT;
  const bottomInset = footer ? 0 : parentLayout.bottomInset;
  const bottomClearance = floatingAction
    ? FLOATING_ACTION_SIZE + spacing.lg
    : parentLayout.bottomClearance;
  const topPadding = toolbar ? spacing.xs : parentLayout.topPadding;
  const contentLayout = useMemo(
    () => ({bottomInset, bottomClearance, topPadding}),
    [bottomInset, bottomClearance, topPadding],
  );

  return (
    <View style={styles.fill}>
      {toolbar ? (
        <View style={[styles.toolbar, {paddingTop: parentLayout.topPadding}]}>{toolbar}</View>
      ) : null}
      <View style={styles.fill}>
        <ContentLayoutContext value={contentLayout}>
          {layout === 'scroll' ? <ScrollContent {...contentProps} /> : contentProps.children}
        </ContentLayoutContext>
        {floatingAction ? (
          <View style={[styles.floatingAction, {bottom: bottomInset + spacing.lg}]}>
            {floatingAction}
          </View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: parentLayout.bottomInset + spacing.md}]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  toolbar: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  floatingAction: {position: 'absolute', right: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
