// Asks a yes-or-no question in a dialog and resolves with the answer.

import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';

import { translate } from '../i18n';
import {
  createThemedStyles,
  getFloatingSurface,
  radii,
  spacing,
} from '../theme';
import { AppText, BarTextProvider } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm)
    throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirm;
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    // A new question cancels an unanswered one.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <Overlay
          isVisible
          label={options.title}
          onClose={() => closeDialog(false)}
          style={styles.overlay}
        >
          <View style={styles.dialog}>
            <ScrollView
              persistentScrollbar
              tabIndex={0}
              contentContainerStyle={styles.text}
            >
              <AppText variant="title" role="heading">
                {options.title}
              </AppText>
              {options.message !== undefined && (
                <AppText color="secondary">{options.message}</AppText>
              )}
            </ScrollView>
            <BarTextProvider>
              <Button
                label={options.confirmLabel}
                variant={options.isDestructive ? 'destructive' : 'primary'}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={options.cancelLabel ?? translate('common.cancel')}
                variant="quiet"
                size="large"
                onPress={() => closeDialog(false)}
              />
            </BarTextProvider>
          </View>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    ...getFloatingSurface(colors),
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  text: { gap: spacing.sm, padding: spacing.xs, paddingBottom: spacing.md },
}));
