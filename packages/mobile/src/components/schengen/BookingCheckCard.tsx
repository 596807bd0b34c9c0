// Asks whether a booked trip took place, once one of its dates has passed.

import {
  hasBookedEntry,
  isCurrentStay,
  type CalendarDate,
  type Stay,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  const { t } = useTranslation();
  const phase = isCurrentStay(stay, today) ? 'started' : 'ended';
  return (
    <QuestionCard title={t('schengen.booking.title')}>
      <AppText variant="control" weight="regular" color="secondary">
        {t(`schengen.booking.${phase}`, {
          dates: formatStayDates(stay, today),
        })}
      </AppText>
      <Button
        label={t('schengen.booking.held')}
        variant="secondary"
        size="small"
        onPress={onConfirm}
      />
      <Columns>
        <Button
          label={t('schengen.booking.change')}
          variant="quiet"
          onPress={onEdit}
          style={styles.action}
        />
        {hasBookedEntry(stay) && (
          <Button
            label={t('schengen.booking.cancelled')}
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
