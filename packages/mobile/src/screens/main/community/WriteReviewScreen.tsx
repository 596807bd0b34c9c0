// Posts a rating, comment or photos without a wait report.

import Globe from 'lucide-react-native/icons/globe';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';

import {
  Button,
  FieldError,
  Note,
  Screen,
  ScreenHeader,
  useToast,
} from '../../../components';
import { formatDisplayName } from '../../../helpers/reviewText';
import { useDraftStorage } from '../../../hooks/community/useDraftStorage';
import { useReviewDraft } from '../../../hooks/community/useReviewDraft';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSession } from '../../../hooks/useSession';
import { useSignInGate } from '../../../hooks/useSignInGate';
import { useRouteParams } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { ReviewFields } from './ReviewFields';

export function WriteReviewScreen(): ReactElement {
  const { crossingId, draft: storedDraft } = useRouteParams<'WriteReview'>();
  const crossing = useCrossing(crossingId);
  const { user } = useSession();
  const { runSignedIn } = useSignInGate();
  const showToast = useToast();
  const draft = useReviewDraft(crossingId, storedDraft?.review);
  useDraftStorage(draft);
  const { leaveScreen } = useDiscardGuard(draft.hasContent);
  const [refusalMessage, setRefusalMessage] = useState<string>();

  async function sendReview(): Promise<void> {
    setRefusalMessage(undefined);
    const outcome = await draft.submitReview();
    if (outcome.status === 'refused') {
      setRefusalMessage(outcome.error.message);
      return;
    }

    if (outcome.status === 'queued')
      showToast({
        message: translate('community.form.queued'),
        tone: 'neutral',
      });
    else if (outcome.result.review.status === 'flagged')
      showToast({
        message: translate('community.form.postedForReview'),
        tone: 'neutral',
      });
    else showToast({ message: translate('community.form.posted') });
    leaveScreen();
  }

  async function handlePost(): Promise<void> {
    if (await draft.validateDraft()) runSignedIn(sendReview);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate('community.form.title')}
          subtitle={crossing?.name}
          backIcon="close"
        />
      }
      footer={
        <>
          <FieldError message={refusalMessage} />
          <Button
            label={translate('community.form.post')}
            icon={Send}
            onPress={handlePost}
            isLoading={draft.isSending}
            isDisabled={!draft.hasContent || draft.isPickingPhotos}
          />
        </>
      }
    >
      <ReviewFields draft={draft} isStandalone />
      <Note
        icon={Globe}
        text={translate('community.form.publicAs', {
          name: formatDisplayName(user?.displayName),
        })}
      />
    </Screen>
  );
}
