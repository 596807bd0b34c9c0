// Adds, edits or deletes a stay, and shows its effect on the balance.

import type { StayFields } from '@wayover/shared';
import Info from 'lucide-react-native/icons/info';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import {
  Banner,
  Button,
  FieldError,
  IconButton,
  Screen,
  ScreenHeader,
  useToast,
} from '../../../components';
import { Disclaimer } from '../../../components/schengen/Disclaimer';
import { StayDateFields } from '../../../components/schengen/StayDateFields';
import { StayDetailFields } from '../../../components/schengen/StayDetailFields';
import { StayEffectCard } from '../../../components/schengen/StayEffectCard';
import { useCrossings } from '../../../hooks/crossings/useCrossings';
import { useStayActions } from '../../../hooks/schengen/useStayActions';
import { useStayForm } from '../../../hooks/schengen/useStayForm';
import { useStays } from '../../../hooks/schengen/useStays';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToday } from '../../../hooks/useNow';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

export function StayEditorScreen(): ReactElement {
  const navigation = useStackNavigation();
  const params = useRouteParams<'StayEditor'>() ?? {};
  const { missingDate, nextEntry } = params;
  const showToast = useToast();
  const scrollRef = useRef<ScrollView>(null);
  const today = useToday();
  const crossings = useCrossings();
  const { stays, isComplete } = useStays();
  const { deleteStay } = useStayActions(stays);

  const { form, originalStay, otherStays, saveFields } = useStayForm(
    stays,
    params,
    today
  );
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const [entryDate, exitDate, hasPermit] = useWatch({
    control,
    name: ['entryDate', 'exitDate', 'hasPermit'],
  });
  const { leaveScreen } = useDiscardGuard(isDirty);
  const hasValidDates = entryDate !== null && entryDate <= (exitDate ?? today);

  async function saveAndClose(fields: StayFields): Promise<void> {
    if (!(await saveFields(fields))) return;
    leaveScreen();
    showToast({ message: translate('schengen.editor.saved') });
    if (nextEntry) navigation.navigate('StayProposal', nextEntry);
  }

  function submitForm(): Promise<void> {
    return form.handleSubmit(saveAndClose, fieldErrors => {
      // The form focuses an invalid note by itself; date fields take no focus.
      if (!fieldErrors.note) scrollRef.current?.scrollTo({ y: 0 });
    })();
  }

  async function deleteAndClose(): Promise<void> {
    if (!originalStay || !(await deleteStay(originalStay))) return;
    leaveScreen();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={translate(
            `schengen.editor.${originalStay ? 'edit' : 'add'}Title`
          )}
          backIcon="close"
          trailing={
            originalStay && (
              <IconButton
                icon={Trash2}
                color="error"
                label={translate('schengen.editor.delete')}
                onPress={deleteAndClose}
              />
            )
          }
        />
      }
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button
            label={translate('schengen.editor.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
          <Disclaimer />
        </>
      }
    >
      {missingDate && (
        <Banner
          tone="accent"
          icon={Info}
          message={translate(`schengen.editor.missing.${missingDate}`)}
        />
      )}
      <StayDateFields
        control={control}
        today={today}
        isExitRequired={missingDate !== undefined}
        latestExitDate={nextEntry?.date}
      />
      {isComplete && hasValidDates && (exitDate !== null || !missingDate) && (
        <StayEffectCard
          otherStays={otherStays}
          originalStay={originalStay}
          entryDate={entryDate}
          exitDate={exitDate}
          hasPermit={hasPermit}
          today={today}
        />
      )}
      <StayDetailFields control={control} crossings={crossings} />
    </Screen>
  );
}
