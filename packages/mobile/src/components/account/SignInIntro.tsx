// The picture, title and explanation at the top of a sign-in step.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '..';
import { spacing, useHasLargeText, useIsShortScreen } from '../../theme';

interface SignInIntroProps {
  picture: ReactNode;
  title: string;
  message: string;
}

export function SignInIntro({
  picture,
  title,
  message,
}: SignInIntroProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  // The keyboard opens at once, and the field must stay visible above it.
  if (isShortScreen || hasLargeText)
    return (
      <AppText variant="control" color="secondary">
        {message}
      </AppText>
    );

  return (
    <View style={styles.intro}>
      <View style={styles.picture}>{picture}</View>
      <AppText variant="figure">{title}</AppText>
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.md },
  picture: { marginBottom: spacing.sm },
});
