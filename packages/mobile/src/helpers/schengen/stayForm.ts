// The schema of the stay editor: the shared field rules, plus those that need
// the other stays and today's date.

import {
  canHaveStarted,
  findOverlappingStay,
  stayFieldsSchema,
  type CalendarDate,
  type Stay,
  type StayFields,
} from '@wayover/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { translate } from '../../i18n';
import { formatStayDates } from './stayText';

export type StayFormValues = Omit<StayFields, 'entryDate'> & {
  entryDate: CalendarDate | null;
};

export type StayFormControl = Control<StayFormValues, unknown, StayFields>;

export function createStayFormSchema(
  otherStays: readonly Stay[],
  today: CalendarDate,
  isExitRequired: boolean
): z.ZodType<StayFields, StayFormValues> {
  return z
    .custom<StayFormValues>()
    .refine(values => values.entryDate !== null, {
      path: ['entryDate'],
      error: translate('schengen.errors.entryRequired'),
    })
    .refine(values => values.exitDate !== null || !isExitRequired, {
      path: ['exitDate'],
      error: translate('schengen.errors.exitRequired'),
    })
    .transform((values): unknown => ({
      ...values,
      exitCrossingId: values.exitDate ? values.exitCrossingId : null,
    }))
    .pipe(stayFieldsSchema)
    .refine(stay => stay.exitDate !== null || canHaveStarted(stay, today), {
      path: ['exitDate'],
      error: translate('schengen.errors.bookedExitRequired'),
    })
    .superRefine((stay, context) => {
      if (context.issues.length > 0) return;
      const otherStay = findOverlappingStay(otherStays, stay, today);
      if (!otherStay) return;
      context.addIssue({
        code: 'custom',
        path: ['entryDate'],
        message: translate('schengen.errors.overlap', {
          dates: formatStayDates(otherStay, today),
        }),
      });
    });
}
