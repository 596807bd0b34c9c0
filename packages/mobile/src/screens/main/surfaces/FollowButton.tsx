// Crossing Detail's button that puts its wait on the lock screen, or takes it off.

import type { Series } from '@wayover/shared';
import RadioIcon from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../components';
import { usePremiumGate } from '../../../hooks/plans/usePremiumGate';
import { useFollow } from '../../../hooks/surfaces/useFollow';
import { translate } from '../../../i18n';

interface FollowButtonProps {
  series: Series;
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({
  series,
  style,
}: FollowButtonProps): ReactElement {
  const { isPremium, runWithPlan } = usePremiumGate();
  const { isFollowing, startFollowing, stopFollowing } = useFollow(series);
  return (
    <Button
      variant={isFollowing ? 'secondary' : 'quiet'}
      size="small"
      icon={RadioIcon}
      label={translate(isFollowing ? 'follow.stop' : 'follow.start')}
      isLocked={!isFollowing && !isPremium}
      onPress={isFollowing ? stopFollowing : () => runWithPlan(startFollowing)}
      style={style}
    />
  );
}
