// A refused change beside what the account holds, with a button to keep each.

import type { CalendarDate, Crossing, Stay } from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Button, Columns, FieldError, Tile } from '..';
import { joinDetails } from '../../helpers/format';
import {
  isVersionConflict,
  type StayConflict,
} from '../../helpers/schengen/stayConflicts';
import { formatStayDates } from '../../helpers/schengen/stayText';
import { QuestionCard } from './QuestionCard';

interface ConflictCardProps {
  conflict: StayConflict;
  crossingsById: ReadonlyMap<string, Crossing>;
  today: CalendarDate;
  onKeepLocal: () => void;
  onKeepRemote: () => void;
}

export function ConflictCard({
  conflict: { mutation, error, remoteStay },
  crossingsById,
  today,
  onKeepLocal,
  onKeepRemote,
}: ConflictCardProps): ReactElement {
  const localStay = mutation.type === 'save' ? mutation.stay : undefined;

  function renderVersion(label: string, stay: Stay | undefined): ReactElement {
    const details = joinDetails(
      stay?.hasPermit && translate('schengen.stay.permit'),
      crossingsById.get(stay?.entryCrossingId ?? '')?.name,
      crossingsById.get(stay?.exitCrossingId ?? '')?.name,
      stay?.note
    );
    return (
      <Tile style={styles.column}>
        <AppText variant="meta" color="secondary">
          {label}
        </AppText>
        <AppText variant="control" weight="bold">
          {stay
            ? formatStayDates(stay, today)
            : translate('schengen.conflict.deleted')}
        </AppText>
        {details !== '' && <AppText variant="meta">{details}</AppText>}
      </Tile>
    );
  }

  return (
    <QuestionCard title={translate('schengen.conflict.title')}>
      <FieldError message={error.message} />
      <Columns>
        {renderVersion(translate('schengen.conflict.thisPhone'), localStay)}
        {renderVersion(translate('schengen.conflict.account'), remoteStay)}
      </Columns>
      <Columns>
        <Button
          label={
            isVersionConflict(error)
              ? translate('schengen.conflict.keepLocal')
              : translate('schengen.conflict.editLocal')
          }
          variant="secondary"
          size="small"
          onPress={onKeepLocal}
          style={styles.column}
        />
        <Button
          label={translate('schengen.conflict.keepRemote')}
          variant="secondary"
          size="small"
          onPress={onKeepRemote}
          style={styles.column}
        />
      </Columns>
    </QuestionCard>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
