// The options of another driver's review: flag, block and, for moderators, hide.

import { FLAG_REASONS, type Review } from '@wayover/shared';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ModalSheet, SettingsRow } from '../../../components';
import { formatAuthorName } from '../../../helpers/reviewText';
import { useCommunityActions } from '../../../hooks/community/useCommunityActions';
import { useIsModerator } from '../../../hooks/community/useIsModerator';
import { useSignInGate } from '../../../hooks/useSignInGate';
import { translate } from '../../../i18n';

interface ReviewActionsSheetProps {
  review: Review;
  onClose: () => void;
}

export function ReviewActionsSheet({
  review,
  onClose,
}: ReviewActionsSheetProps): ReactElement {
  const { runSignedIn } = useSignInGate();
  const actions = useCommunityActions();
  const isModerator = useIsModerator();
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const item = { kind: 'review', id: review.id } as const;

  function closeAndRun(action: () => Promise<void>): void {
    onClose();
    runSignedIn(action);
  }

  if (isChoosingReason) {
    return (
      <ModalSheet
        isVisible
        title={translate('community.actions.flagTitle')}
        onClose={onClose}
      >
        <View>
          {FLAG_REASONS.map(reason => (
            <SettingsRow
              key={reason}
              title={translate(`community.actions.reasons.${reason}`)}
              hasChevron={false}
              hasDivider={reason !== FLAG_REASONS.at(-1)}
              onPress={() => closeAndRun(() => actions.flagItem(item, reason))}
            />
          ))}
        </View>
      </ModalSheet>
    );
  }

  return (
    <ModalSheet isVisible title={formatAuthorName(review)} onClose={onClose}>
      <View>
        <SettingsRow
          icon={FlagIcon}
          title={translate('community.actions.flag')}
          subtitle={translate('community.actions.flagHint')}
          onPress={() => setIsChoosingReason(true)}
        />
        <SettingsRow
          icon={Ban}
          title={translate('community.actions.block')}
          subtitle={translate('community.actions.blockHint')}
          hasChevron={false}
          hasDivider={isModerator}
          onPress={() => closeAndRun(() => actions.blockAuthor(review.id))}
        />
        {isModerator && (
          <SettingsRow
            icon={EyeOff}
            title={translate('community.actions.hide')}
            subtitle={translate('community.actions.hideHint')}
            isDestructive
            hasChevron={false}
            hasDivider={false}
            onPress={() => closeAndRun(() => actions.decideItem(item, 'hide'))}
          />
        )}
      </View>
    </ModalSheet>
  );
}
