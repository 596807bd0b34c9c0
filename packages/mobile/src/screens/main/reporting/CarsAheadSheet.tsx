// Asks for the vehicles ahead of the driver, to refine their own timer.

import type { Vehicle } from '@wayover/shared';
import type { ReactNode } from 'react';

import { Button, ModalSheet } from '../../../components';
import { QueueCountFields } from '../../../components/reporting/QueueCountFields';
import type { QueueCount } from '../../../helpers/reporting/queueTimer';
import { useQueueCountForm } from '../../../hooks/reporting/useQueueCountForm';
import { translate } from '../../../i18n';

interface CarsAheadSheetProps {
  vehicle: Vehicle;
  initialLanesOpen?: number;
  onSave(count: QueueCount): void;
  onCountWholeQueue(): void;
  onClose(): void;
}

export function CarsAheadSheet({
  vehicle,
  initialLanesOpen,
  onSave,
  onCountWholeQueue,
  onClose,
}: CarsAheadSheetProps): ReactNode {
  const { form } = useQueueCountForm({ lanesOpen: initialLanesOpen });

  const saveCount = form.handleSubmit(count => {
    onClose();
    onSave(count);
  });

  function countWholeQueue(): void {
    onClose();
    onCountWholeQueue();
  }

  return (
    <ModalSheet
      isVisible
      title={translate(`reporting.timer.countAhead.${vehicle}`)}
      onClose={onClose}
      footer={
        <Button
          label={translate('reporting.timer.saveCount')}
          onPress={saveCount}
        />
      }
    >
      <QueueCountFields
        form={form}
        label={translate(`reporting.timer.ahead.${vehicle}`)}
        hint={translate('reporting.timer.aheadHint')}
        autoFocus
      />
      <Button
        label={translate('reporting.timer.countWholeQueue')}
        variant="link"
        onPress={countWholeQueue}
      />
    </ModalSheet>
  );
}
