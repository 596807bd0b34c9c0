// The outline of a widget as the app previews it, and the notice that can fill it.

import type { WidgetNotice } from '@wayover/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FontScaleLimitContext } from '../AppText';
import { HeroCard } from '../Card';
import { Icon } from '../Icon';

/** The sizes of iOS's small and medium widgets on a 390 pt phone. */
const SMALL_SIZE = 158;
const MEDIUM_WIDTH = 338;

const NOTICE_ICONS = {
  locked: Lock,
  empty: CirclePlus,
  outdated: Clock,
  exempt: CircleCheck,
};

interface WidgetFrameProps {
  size: 'small' | 'medium';
  /** Replaces `children`. */
  notice: WidgetNotice | null;
  /** Makes the whole content one button. */
  link?: { url: string; spokenText: string } | null;
  onOpenUrl(url: string): void;
  children: ReactNode;
}

export function WidgetFrame({
  size,
  notice,
  link,
  onOpenUrl,
  children,
}: WidgetFrameProps): ReactElement {
  const url = (notice ?? link)?.url;
  return (
    <HeroCard
      aria-label={link?.spokenText}
      onPress={url ? () => onOpenUrl(url) : undefined}
      style={[styles.frame, styles[size]]}
    >
      {/* A widget has a fixed size, so its picture ignores the system text size. */}
      <FontScaleLimitContext value={1}>
        {notice ? (
          <>
            <Icon icon={NOTICE_ICONS[notice.kind]} size={22} color="accent" />
            <View>
              <AppText variant="control" weight="bold">
                {notice.title}
              </AppText>
              <AppText variant="meta" color="secondary">
                {notice.message}
              </AppText>
            </View>
          </>
        ) : (
          children
        )}
      </FontScaleLimitContext>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: SMALL_SIZE, justifyContent: 'space-between', gap: 0 },
  small: { width: SMALL_SIZE },
  medium: { width: '100%', maxWidth: MEDIUM_WIDTH },
});
