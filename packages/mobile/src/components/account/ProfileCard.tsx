// The Account tab's hero card: who is signed in, or an invitation to sign in.

import type { User } from '@wayover/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Button, HeroCard, Row } from '..';
import { spacing, useIsNarrow } from '../../theme';
import { IconDisc } from './IconDisc';

interface ProfileCardProps {
  user: User | null;
  expiredUser: User | null;
  onSignIn(): void;
}

export function ProfileCard({
  user,
  expiredUser,
  onSignIn,
}: ProfileCardProps): ReactNode {
  const isNarrow = useIsNarrow();

  function getText(): { title: string; detail: string } {
    if (user)
      return {
        title: user.displayName || translate('account.profile.signedIn'),
        detail: user.email,
      };
    if (expiredUser) {
      return {
        title: translate('account.profile.expiredTitle'),
        detail: translate('account.profile.expiredDetail', {
          email: expiredUser.email,
        }),
      };
    }
    return {
      title: translate('account.profile.guestTitle'),
      detail: translate('account.profile.guestDetail'),
    };
  }
  const { title, detail } = getText();

  return (
    <HeroCard style={styles.card}>
      <Row gap="md">
        {!isNarrow && <IconDisc icon={UserRound} />}
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="control" color="secondary">
            {detail}
          </AppText>
        </View>
      </Row>
      {user ? null : (
        <Button label={translate('account.signIn.title')} onPress={onSignIn} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
