// Marks facts that no source confirms.

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Note, Row, SectionHeading } from '..';

interface UnconfirmedMarkProps {
  /** Names the unconfirmed part, where the rest is confirmed. */
  subject?: string;
}

export function UnconfirmedMark({
  subject,
}: UnconfirmedMarkProps): ReactElement {
  const text = subject
    ? translate('guide.unconfirmedSubject', { subject })
    : translate('guide.unconfirmed');
  return <Note icon={CircleQuestionMark} text={text} />;
}

interface FactHeadingProps {
  title: string;
  isUnconfirmed: boolean;
}

export function FactHeading({
  title,
  isUnconfirmed,
}: FactHeadingProps): ReactElement {
  return (
    <Row align="flex-end">
      <View style={styles.heading}>
        <SectionHeading title={title} />
      </View>
      {isUnconfirmed && <UnconfirmedMark />}
    </Row>
  );
}

interface FactParagraphProps extends FactHeadingProps {
  text: string;
}

export function FactParagraph({
  text,
  ...headingProps
}: FactParagraphProps): ReactElement {
  return (
    <View style={styles.paragraph}>
      <FactHeading {...headingProps} />
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  paragraph: { gap: spacing.xs },
});
