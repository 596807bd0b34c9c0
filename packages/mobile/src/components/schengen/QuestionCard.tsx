// An outlined card that puts a question to the user.

import type { ReactElement, ReactNode } from 'react';

import { AppText, Card } from '..';
import { createThemedStyles } from '../../theme';

interface QuestionCardProps {
  title: string;
  children: ReactNode;
}

export function QuestionCard({
  title,
  children,
}: QuestionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  // In the dark scheme `card` equals `fill`, which would hide tiles and quiet buttons.
  card: { backgroundColor: colors.page },
}));
