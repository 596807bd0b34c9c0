// Asks whether a booked trip took place, once one of its dates has passed.

import {
  hasBookedEntry,
  isCurrentStay,
  type CalendarDate,
  type Stay,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '../../i18n';
import { AppText, Button, Columns } from '..';
import { formatStayDates } from '../../helpers/schengen/stayText';
import { QuestionCard } from './QuestionCard';

interface BookingCheckCardProps {
  stay: Stay;
  today: CalendarDate;
  onConfirm: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function BookingCheckCard({
  stay,
  today,
  onConfirm,
  onEdit,
  onDelete,
}: BookingCheckCardProps): ReactElement {
  const phase = isCurrentStay(stay, today) ? 'started' : 'ended';
  return (
    <QuestionCard title={translate('schengen.booking.title')}>
      <AppText variant="control" weight="regular" color="secondary">
        {translate(`schengen.booking.${phase}`, {
          dates: formatStayDates(stay, today),
        })}
      </AppText>
      <Button
        label={translate('schengen.booking.held')}
        variant="secondary"
        size="small"
        onPress={onConfirm}
      />
      <Columns>
        <Button
          label={translate('schengen.booking.change')}
          variant="quiet"
          onPress={onEdit}
          style={styles.action}
        />
        {hasBookedEntry(stay) && (
          <Button
            label={translate('schengen.booking.cancelled')}
            variant="quiet"
            onPress={onDelete}
            style={styles.action}
          />
        )}
      </Columns>
    </QuestionCard>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
