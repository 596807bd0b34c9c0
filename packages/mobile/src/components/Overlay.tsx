// A native modal with a dimmed backdrop, under sheets and dialogs.

import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../theme';

interface OverlayProps {
  isVisible: boolean;
  label: string;
  /** Called for a press on the backdrop and for the system's back action. */
  onClose: () => void;
  /** Called on iOS once the modal has faded out. */
  onDismiss?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Overlay({
  isVisible,
  label,
  onClose,
  onDismiss,
  style,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
