// Shows one short message at a time above the tab bar or a screen's footer.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import {
  contentColumn,
  createThemedStyles,
  HeroColorsProvider,
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  radii,
  shadows,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

const TONE_ICONS = {
  good: { icon: CircleCheck, color: 'good' },
  neutral: { icon: Info, color: 'accent' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

export interface ToastOptions {
  message: string;
  /** Defaults to `good`. */
  tone?: keyof typeof TONE_ICONS;
  action?: ButtonAction;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Sets the total height of the bars that a toast must clear. */
export const ToastOffsetContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => {});

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast)
    throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action
      ? ACTION_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const hideToast = (): void =>
      setToast(current => (current === toast ? null : current));
    // Android's "Time to take action" setting can lengthen `durationMs`.
    AccessibilityInfo.getRecommendedTimeoutMillis(durationMs).then(timeoutMs =>
      setTimeout(hideToast, timeoutMs)
    );
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastOffsetContext value={setBottomOffset}>
        {children}
      </ToastOffsetContext>
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          bottomOffset={bottomOffset}
          keyboardHeight={keyboardHeight}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

interface ToastProps extends ToastOptions {
  bottomOffset: number;
  /** On Android this excludes the bottom inset. */
  keyboardHeight: number;
  onDismiss: () => void;
}

function Toast({
  message,
  tone = 'good',
  action,
  bottomOffset,
  keyboardHeight,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.passive,
        {
          bottom:
            Math.max(bottomOffset, insets.bottom) + keyboardHeight + spacing.md,
        },
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={styles.toast}
      >
        <HeroColorsProvider>
          <Icon {...TONE_ICONS[tone]} />
          <AppText variant="control" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button
              variant="link"
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </HeroColorsProvider>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    ...contentColumn,
    maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.heroRim,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
