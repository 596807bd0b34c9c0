// Inline notices, including the one that dates cached content while offline.

import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimestamp, type InstantValue } from '../helpers/format';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { translate } from '../i18n';
import {
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useColors,
  useIsNarrow,
} from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { TONES, type Tone } from './tone';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
  /** A narrow window always puts `action` under the text. */
  isActionBelow?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  isActionBelow = false,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  useVoiceOverAnnouncement(tone === 'error' ? (title ?? message) : null);
  const isStacked = useIsNarrow() || isActionBelow;
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      {icon && <Icon icon={icon} size={18} color={content} />}
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="control" weight="bold" color={content}>
            {title}
          </AppText>
        )}
        <AppText variant="meta">{message}</AppText>
        {action && isStacked && (
          <Button variant="link" {...action} style={styles.stackedAction} />
        )}
      </View>
      {action && !isStacked && (
        <Button variant="link" {...action} style={styles.action} />
      )}
    </Row>
  );
}

interface OfflineBannerProps {
  /** When the content was fetched. Omit it if nothing is cached. */
  asOf?: InstantValue | null;
  now: InstantValue;
}

export function OfflineBanner({ asOf, now }: OfflineBannerProps): ReactElement {
  const message = asOf
    ? translate('common.offlineAsOf', { time: formatTimestamp(asOf, now) })
    : translate('common.offline');
  return <Banner icon={CloudOff} message={message} />;
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
