// Follows a wait report: offers to log the crossing as a Schengen entry or exit.

import { completeAsDayTrip } from '@wayover/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Note,
  Row,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import { DateField } from '../../../components/schengen/DateField';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { ProposalSummary } from '../../../components/schengen/ProposalSummary';
import { getProposalActionLabel } from '../../../helpers/schengen/proposalText';
import { formatStayDay } from '../../../helpers/schengen/stayText';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useProposalActions } from '../../../hooks/schengen/useProposalActions';
import { useStays } from '../../../hooks/schengen/useStays';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useToday } from '../../../hooks/useNow';
import { useRouteParams } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

export function StayProposalScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const reportedEvent = useRouteParams<'StayProposal'>();
  const crossing = useCrossing(reportedEvent.crossingId);
  const today = useToday();
  const staysState = useStays();
  const [date, setDate] = useState(reportedEvent.date);
  const event = useMemo(
    () => ({ ...reportedEvent, date }),
    [reportedEvent, date]
  );
  const {
    proposal,
    stays,
    isSaving,
    confirmProposal,
    logDayTrip,
    logSeparateEntry,
  } = useProposalActions(staysState.stays, event, today);
  const dayTrip = completeAsDayTrip(proposal);
  // If the stays cannot be fetched, the server checks the result when it syncs.
  const isLoading = !staysState.isComplete && !staysState.error;

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate(`schengen.proposal.title.${event.type}`)}
          subtitle={crossing?.name}
          backIcon="close"
        />
      }
      footer={
        <>
          <Row align="stretch">
            {proposal.type !== 'alreadyLogged' && (
              <Button
                label={translate('schengen.proposal.dismiss')}
                variant="secondary"
                onPress={closeScreen}
                style={styles.action}
              />
            )}
            <Button
              label={getProposalActionLabel(proposal, event)}
              isDisabled={isLoading}
              isLoading={isSaving}
              onPress={confirmProposal}
              style={styles.action}
            />
          </Row>
          <Disclaimer />
        </>
      }
    >
      {event.isSeldomRecorded && (
        <Banner
          icon={TriangleAlert}
          message={translate('schengen.proposal.andorra')}
        />
      )}
      <Row>
        <DateField
          label={translate(`schengen.editor.${event.type}Date`)}
          value={date}
          onChange={setDate}
          today={today}
          maximumDate={reportedEvent.date > today ? reportedEvent.date : today}
        />
      </Row>
      <Note text={translate('schengen.proposal.dateHint')} />
      {isLoading ? (
        <Skeleton height={140} radius="sheet" />
      ) : (
        <ProposalSummary
          proposal={proposal}
          stays={stays}
          hasAllStays={staysState.isComplete}
          today={today}
        />
      )}
      {dayTrip && !isLoading && (
        <Button
          label={translate('schengen.proposal.dayTrip', {
            date: formatStayDay(dayTrip.entryDate, today),
          })}
          variant="quiet"
          onPress={() => logDayTrip(dayTrip)}
        />
      )}
      {logSeparateEntry && (
        <Button
          label={translate('schengen.proposal.separate')}
          variant="quiet"
          onPress={logSeparateEntry}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
