import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';

import {createStyles, radii, spacing, useTheme} from '@shared/theme';

import {OverlayHost} from './OverlayHost';
import {useConfirmDiscard} from './useDiscardGuard';
import {ParentSheetContext, useSheetPresentation} from './useSheetPresentation';
import {IconButton} from '../buttons/IconButton';
import {RowTitle} from '../display/RowTitle';
import {ContentLayoutContext} from '../layout/contentLayout';
import {Column, Row} from '../primitives/Flex';
import {Caption} from '../primitives/Text';

interface SheetContentProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** "scroll" pads the children, "rows" scrolls them edge to edge and "fixed" does not scroll. */
  layout?: 'scroll' | 'rows' | 'fixed';
  footer?: ReactNode;
  /** Called for the close button, a swipe, the backdrop and Android back. */
  onClose: () => void;
  children?: ReactNode;
}

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called once the sheet has left the screen. iOS can present another modal only after that. */
  onClosed?: () => void;
  /** Asks for confirmation before onClose. */
  hasUnsavedChanges?: boolean;
}

function SheetContent({
  title,
  subtitle,
  leading,
  trailing,
  layout = 'scroll',
  footer,
  onClose,
  children,
}: SheetContentProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ContentLayoutContext value={null}>
      <Row style={styles.header}>
        {leading}
        <Column flex={1} gap="none">
          <RowTitle role="heading" variant="header" numberOfLines={2}>
            {title}
          </RowTitle>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </Column>
        {trailing}
        <IconButton
          icon="close"
          label={t('common.close')}
          color="textSecondary"
          size={32}
          onPress={onClose}
          style={styles.closeButton}
        />
      </Row>
      {layout === 'fixed' ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[layout]}>
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ContentLayoutContext>
  );
}

/** A controlled bottom sheet. It hides while another screen, such as a call, covers its own. */
export function Sheet({isOpen, onClose, onClosed, hasUnsavedChanges, ...contentProps}: SheetProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const confirmDiscard = useConfirmDiscard();
  const {sheetRef, isVisible, contextValue, markHidden} = useSheetPresentation(isOpen, onClosed);

  // A closing sheet keeps its last content, although the caller may have cleared its data.
  const visibleContentProps = useRef(contentProps);
  if (isVisible) {
    visibleContentProps.current = contentProps;
  }

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  // ActionSheet's swipe gesture keeps the onRequestClose of the first render.
  const latestRequestClose = useRef(requestClose);
  useLayoutEffect(() => {
    latestRequestClose.current = requestClose;
  });

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{accessible: false}}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={<OverlayHost isSuspended={!isVisible} />}
      onRequestClose={() => {
        void latestRequestClose.current();
        // Only isOpen closes the sheet.
        return false;
      }}
      onClose={markHidden}>
      <ParentSheetContext value={contextValue}>
        <SheetContent {...visibleContentProps.current} onClose={requestClose} />
      </ParentSheetContext>
    </ActionSheet>
  );
}

const useStyles = createStyles(({colors, tints}) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.elevated,
  },
  indicator: {width: 36, height: 4, marginTop: spacing.sm, backgroundColor: colors.disabled},
  header: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md},
  closeButton: {backgroundColor: tints.neutral},
  scroll: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  rows: {paddingBottom: spacing.md},
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
