// The headed paragraphs of a legal document.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';

interface LegalSectionsProps {
  sections: readonly { heading: string; body: string }[];
  /** Uses smaller text, for a sheet. */
  isCompact?: boolean;
}

export function LegalSections({
  sections,
  isCompact = false,
}: LegalSectionsProps): ReactElement {
  const variant = isCompact ? 'control' : 'body';
  return (
    <View style={isCompact ? styles.compactSections : styles.sections}>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText variant={variant} weight="bold" role="heading">
            {heading}
          </AppText>
          <AppText variant={variant} weight="regular" selectable>
            {body}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, paddingTop: spacing.sm },
  compactSections: { gap: spacing.md },
  section: { gap: 2 },
});
