// A line of small print with an optional icon, and a field's error message.

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import type { ColorName } from '../theme';
import { AppText, useLineHeight } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface NoteProps {
  text: string;
  icon?: LucideIcon;
  color?: ColorName;
  isCentered?: boolean;
}

export function Note({
  text,
  icon,
  color = 'secondary',
  isCentered = false,
}: NoteProps): ReactElement {
  const lineHeight = useLineHeight('meta');
  return (
    <Row
      align="flex-start"
      justify={isCentered ? 'center' : 'flex-start'}
      style={styles.note}
    >
      {icon && (
        <View style={[styles.icon, { height: lineHeight }]}>
          <Icon icon={icon} size={16} color={color} />
        </View>
      )}
      <AppText
        variant="meta"
        color={color}
        align={isCentered && !icon ? 'center' : 'left'}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
}

/** Renders nothing without a `message`. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <Note text={message} icon={CircleAlert} color="error" />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
