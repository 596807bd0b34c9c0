// A pressable line above the tab bar, for the running timer and unsent reports.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Row, Touchable } from '..';
import { joinSpoken } from '../../helpers/format';
import {
  contentColumn,
  MIN_TARGET_SIZE,
  spacing,
  useColors,
} from '../../theme';

const TONES = {
  accent: { fill: 'accent', content: 'onAccent' },
  neutral: { fill: 'fill', content: 'text' },
  error: { fill: 'errorTint', content: 'error' },
} as const;

interface StatusStripProps {
  tone: keyof typeof TONES;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  figure?: string;
  onPress(): void;
}

export function StatusStrip({
  tone,
  icon,
  title,
  subtitle,
  figure,
  onPress,
}: StatusStripProps): ReactNode {
  const colors = useColors();
  const { fill, content } = TONES[tone];

  return (
    <Touchable
      aria-label={joinSpoken(title, subtitle, figure)}
      onPress={() => onPress()}
      style={{ backgroundColor: colors[fill] }}
    >
      <Row gap="md" style={styles.content}>
        <Icon icon={icon} size={20} color={content} />
        <View style={styles.text}>
          <AppText variant="control" weight="semibold" color={content}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="meta" color={content} numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {figure ? (
          <AppText variant="title" color={content} isTabular>
            {figure}
          </AppText>
        ) : null}
        <Icon icon={ChevronRight} size={18} color={content} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
