// The state of the stay editor: its form, the version it edits, and saving.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_STAY_FIELDS,
  STAY_ERROR_CODES,
  type CalendarDate,
  type Stay,
  type StayDraft,
  type StayFields,
} from '@wayover/shared';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import type { ApiFailure } from '../../helpers/apiError';
import { logError } from '../../helpers/logError';
import {
  getRemoteStay,
  rebaseStay,
  type StayBase,
} from '../../helpers/schengen/stayConflicts';
import {
  createStayFormSchema,
  type StayFormValues,
} from '../../helpers/schengen/stayForm';
import { formatStayDates } from '../../helpers/schengen/stayText';
import { translate } from '../../i18n';
import type { StayEditorParams } from '../../navigation/routes/schengen';
import { discardRefusedMutations } from '../../services/stays';
import { useStayActions } from './useStayActions';

interface StayForm {
  form: UseFormReturn<StayFormValues, unknown, StayFields>;
  /** The stay as it was when the editor opened; undefined for a new one. */
  originalStay: Stay | undefined;
  otherStays: Stay[];
  /** Resolves with false if refused; the form's `root` error then says why. */
  saveFields(fields: StayFields): Promise<boolean>;
}

function describeRefusal(error: ApiFailure, today: CalendarDate): string {
  const remoteStay = getRemoteStay(error);
  if (error.code === STAY_ERROR_CODES.changed && remoteStay)
    return translate('schengen.editor.changedElsewhere', {
      dates: formatStayDates(remoteStay, today),
    });
  return error.code === STAY_ERROR_CODES.deleted
    ? translate('schengen.editor.deletedElsewhere')
    : error.message;
}

export function useStayForm(
  stays: Stay[],
  { stayId, draft, missingDate, conflictStayId }: StayEditorParams,
  today: CalendarDate
): StayForm {
  const { ports, stores } = useServices();
  const { submitStay } = useStayActions(stays);

  // Both are fixed at opening, so that a change synced meanwhile is a conflict.
  const [originalStay] = useState(() =>
    stays.find(stay => stay.id === (stayId ?? draft?.id))
  );
  const initialDraft: Partial<StayDraft> = draft ?? originalStay ?? {};
  const { id, version, confirmedThrough, ...initialFields } = initialDraft;
  const [base, setBase] = useState<StayBase>(() => ({
    id: id ?? ports.ids.createUuid(),
    version,
  }));

  const otherStays = useMemo(
    () => stays.filter(stay => stay.id !== base.id),
    [stays, base.id]
  );
  const form = useForm<StayFormValues, unknown, StayFields>({
    resolver: zodResolver(
      createStayFormSchema(otherStays, today, missingDate === 'exit')
    ),
    defaultValues: {
      ...DEFAULT_STAY_FIELDS,
      entryDate: today,
      ...initialFields,
      ...(missingDate && { [`${missingDate}Date`]: null }),
    },
  });

  async function saveFields(fields: StayFields): Promise<boolean> {
    const hasSameDates =
      fields.entryDate === initialFields.entryDate &&
      fields.exitDate === initialFields.exitDate;
    const error = await submitStay({
      ...fields,
      ...base,
      confirmedThrough: hasSameDates ? confirmedThrough : today,
    });
    if (error) {
      setBase(rebaseStay(base, error, ports.ids.createUuid));
      form.setError('root', { message: describeRefusal(error, today) });
      return false;
    }
    if (conflictStayId)
      await discardRefusedMutations(stores, conflictStayId).catch(logError);
    return true;
  }

  return { form, originalStay, otherStays, saveFields };
}
