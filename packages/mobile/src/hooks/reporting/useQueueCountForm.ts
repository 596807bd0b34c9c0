// The form of a count of vehicles and lanes, for a reading or for the timer.

import { zodResolver } from '@hookform/resolvers/zod';
import { carsQueueingSchema, lanesOpenSchema } from '@wayover/shared';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { QueueCount } from '../../helpers/reporting/queueTimer';

/** Digits, with or without thousands separators: "1200", "1,200", "1 200". */
const INTEGER_PATTERN = /^(\d+|\d{1,3}([\s.,]\d{3})+)$/;

export const countFormSchema = z.object({
  carsQueueing: z
    .string()
    .trim()
    .transform(text =>
      INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : NaN
    )
    .pipe(carsQueueingSchema),
  lanesOpen: lanesOpenSchema,
});

export type QueueCountForm = UseFormReturn<
  z.input<typeof countFormSchema>,
  unknown,
  QueueCount
>;

interface QueueCountFormState {
  form: QueueCountForm;
  /** Null while the fields are invalid. */
  count: QueueCount | null;
}

export function useQueueCountForm(
  initialCount?: Partial<QueueCount>
): QueueCountFormState {
  const form = useForm({
    resolver: zodResolver(countFormSchema),
    mode: 'onChange',
    defaultValues: {
      carsQueueing: String(initialCount?.carsQueueing ?? ''),
      lanesOpen: initialCount?.lanesOpen ?? 1,
    },
  });
  const values = useWatch({ control: form.control });
  return { form, count: countFormSchema.safeParse(values).data ?? null };
}
