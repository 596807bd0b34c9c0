// The heading of a section, with an optional note or action at its right.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useHasLargeText } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Row } from './Row';

interface SectionHeadingProps {
  title: string;
  leading?: ReactNode;
  note?: string;
  action?: ButtonAction;
}

export function SectionHeading({
  title,
  leading,
  note,
  action,
}: SectionHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps={hasLargeText} style={!action && styles.padded}>
      {leading}
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {note !== undefined && (
        <AppText
          variant="meta"
          color="secondary"
          align="right"
          style={styles.note}
        >
          {note}
        </AppText>
      )}
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { paddingTop: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1 },
});
