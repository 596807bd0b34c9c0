// A titled sheet at the bottom of the screen, for pickers and short forms.
// Close it before opening a dialog: iOS does not reliably stack two modals.

import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../i18n';
import { contentColumn, createThemedStyles, radii, spacing } from '../theme';
import { AppText, BarTextProvider } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  onDismiss?: () => void;
  /** Fills the screen's height and leaves scrolling to a list in `children`. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function ModalSheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  isFullHeight = false,
  footer,
  children,
}: ModalSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      onClose={onClose}
      onDismiss={onDismiss}
      style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}
    >
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.expanded,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <BarTextProvider>
          <Row>
            <AppText variant="title" role="heading" style={styles.expanded}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={translate('common.close')}
              onPress={onClose}
            />
          </Row>
        </BarTextProvider>
        {isFullHeight ? (
          <View style={[styles.body, styles.expanded]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={styles.footer}>
            <BarTextProvider>{footer}</BarTextProvider>
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  expanded: { flex: 1 },
  body: { gap: spacing.md },
  footer: { gap: spacing.sm },
}));
