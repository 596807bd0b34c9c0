// Report Wait. From the timer it opens filled; otherwise one quick choice fills it.

import type { Crossing } from '@wayover/shared';
import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { DeferredContent, Screen, ScreenHeader } from '../../../components';
import { QuickWaitChoices } from '../../../components/reporting/QuickWaitChoices';
import { ReportTimesCard } from '../../../components/reporting/ReportTimesCard';
import { SendFooter } from '../../../components/reporting/SendFooter';
import { SeriesFields } from '../../../components/reporting/SeriesFields';
import { StayProposalNote } from '../../../components/reporting/StayProposalNote';
import { useDraftStorage } from '../../../hooks/community/useDraftStorage';
import { useReviewDraft } from '../../../hooks/community/useReviewDraft';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useReportForm } from '../../../hooks/reporting/useReportForm';
import { useStayProposal } from '../../../hooks/schengen/useStayProposal';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useNow, useTimeZone } from '../../../hooks/useNow';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { useIsShortScreen } from '../../../theme';
import { ReviewFields } from '../community/ReviewFields';
import { MissingContentScreen } from './MissingContentScreen';

function ReportContent({ crossing }: { crossing: Crossing }): ReactNode {
  const params = useRouteParams<'ReportWait'>();
  const navigation = useStackNavigation();
  const reviewDraft = useReviewDraft(crossing.id, params.draft?.review);
  const { leaveScreen } = useDiscardGuard(reviewDraft.hasContent);
  const proposeStay = useStayProposal();
  const showError = useErrorToast();
  const now = useNow();
  const timeZone = useTimeZone();
  const isShortScreen = useIsShortScreen();
  const [timesCardY, setTimesCardY] = useState(0);
  const scrollRef = useRef<ScrollView>(null);

  const form = useReportForm(params, {
    validateOtherFields: reviewDraft.validateDraft,
    onInvalidTimes: () => scrollRef.current?.scrollTo({ y: timesCardY }),
    async onAccepted({ direction, crossedAt }) {
      await reviewDraft.enqueueReview().catch(showError);
      leaveScreen();
      proposeStay({ crossing, direction, crossedAt });
    },
  });
  useDraftStorage(reviewDraft, form.report);
  const { crossingId, direction, vehicle, crossedAt } = form.report;
  const quickChoices = !form.hasTimerTimes && (
    <QuickWaitChoices
      selectedMinutes={form.check?.isValid ? form.check.minutes : null}
      onSelect={form.setWaitMinutes}
    />
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={translate('reporting.report.title')}
          subtitle={crossing.name}
          backIcon="close"
        />
      }
      footer={
        <SendFooter
          label={translate('reporting.report.send')}
          refusalMessage={form.refusalMessage}
          note={
            crossedAt ? (
              <StayProposalNote
                crossing={crossing}
                direction={direction}
                crossedAt={crossedAt}
              />
            ) : null
          }
          isSending={form.isSending}
          onSend={form.submitReport}
        />
      }
    >
      <SeriesFields
        crossing={crossing}
        direction={direction}
        vehicle={vehicle}
        onChange={form.setField}
      />
      {isShortScreen && quickChoices}
      <View onLayout={event => setTimesCardY(event.nativeEvent.layout.y)}>
        <ReportTimesCard
          form={form}
          timeZone={timeZone}
          now={now}
          onCountInstead={() =>
            navigation.replace('QueueReading', {
              crossingId,
              direction,
              vehicle,
            })
          }
        />
      </View>
      {!isShortScreen && quickChoices}
      <DeferredContent>
        <ReviewFields draft={reviewDraft} />
      </DeferredContent>
    </Screen>
  );
}

export function ReportWaitScreen(): ReactNode {
  const crossing = useCrossing(useRouteParams<'ReportWait'>().crossingId);
  if (crossing) return <ReportContent crossing={crossing} />;
  return (
    <MissingContentScreen
      title={translate('reporting.report.title')}
      message={translate('waits.unknownCrossing')}
    />
  );
}
