// The scaffold of a screen: a fixed header, a scrolling body and a pinned
// footer, all clear of the system bars and the keyboard.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, createThemedStyles, spacing } from '../theme';
import { BarTextProvider } from './AppText';
import { BottomBar } from './BottomBar';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so its inset is not needed above it.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header && (
        <View style={styles.header}>
          <BarTextProvider>{header}</BarTextProvider>
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.body,
            { paddingBottom: bodyInset + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[styles.body, styles.fixedBody, { paddingBottom: bodyInset }]}
        >
          {children}
        </View>
      )}
      {footer && (
        <BottomBar style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </BottomBar>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  body: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  fixedBody: { flexShrink: 1, flexBasis: 0 },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
