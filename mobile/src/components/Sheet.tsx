import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ConfirmDialog, ConfirmProvider, getDiscardConfirmation } from './ConfirmProvider';
import { Column, layoutStyles, Row } from './Layout';
import { ModalFrame } from './ModalFrame';
import { ScreenFooter } from './ScrollScreen';
import { useSlideIn } from './useSlideIn';

const SLIDE_DISTANCE = 120;

type SheetProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Takes the full height, which a virtualized list needs. */
  isFullHeight?: boolean;
  /** Makes closing ask first. */
  hasUnsavedText?: boolean;
}>;

export function Sheet(props: SheetProps) {
  const { title, subtitle, isFullHeight, hasUnsavedText, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn(SLIDE_DISTANCE);
  const [isAsking, setIsAsking] = useState(false);
  const onClose = hasUnsavedText ? () => setIsAsking(true) : props.onClose;

  return (
    <ModalFrame
      label={title}
      onClose={onClose}
      style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
          isFullHeight && layoutStyles.fill,
        ]}
      >
        <Row style={styles.header}>
          <Column fill gap="none">
            <AppText
              role="heading"
              aria-level={2}
              variant="name"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText
                variant="caption"
                tone="muted"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ConfirmProvider>{children}</ConfirmProvider>
        {isAsking && (
          <ConfirmDialog
            {...getDiscardConfirmation(t)}
            onAnswer={(isConfirmed) => (isConfirmed ? props.onClose() : setIsAsking(false))}
          />
        )}
      </Animated.View>
    </ModalFrame>
  );
}

/** The scrolling content of a sheet, with an optional pinned footer. */
export function SheetBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  return (
    <>
      <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
});
