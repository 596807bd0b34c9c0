// What a screen or section shows when it has no content or failed to load.

import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../i18n';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: ButtonAction;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {icon && (
        <View style={styles.iconDisc}>
          <Icon icon={icon} size={24} color="accent" />
        </View>
      )}
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          variant="control"
          weight="regular"
          color="secondary"
          align="center"
        >
          {message}
        </AppText>
      )}
      {action && (
        <Button
          variant="secondary"
          size="small"
          {...action}
          style={styles.action}
        />
      )}
    </View>
  );
}

interface ErrorStateProps {
  /** The cause. Defaults to advice to check the connection. */
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      title={translate('common.loadFailed')}
      message={message ?? translate('common.loadFailedHint')}
      action={{
        label: translate('common.tryAgain'),
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  state: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  iconDisc: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
