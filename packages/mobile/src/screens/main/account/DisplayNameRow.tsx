// The display name, and the sheet that edits it.

import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@wayover/shared';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  ModalSheet,
  SettingsRow,
  TextField,
} from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { getErrorMessage } from '../../../helpers/apiError';
import { translate } from '../../../i18n';

const nameFormSchema = profileSchema.pick({ displayName: true });

interface DisplayNameRowProps {
  displayName: string;
}

export function DisplayNameRow({
  displayName,
}: DisplayNameRowProps): ReactNode {
  const { account } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    values: { displayName },
  });

  const saveName = handleSubmit(async values => {
    try {
      await account.updateDisplayName(values.displayName);
      setIsEditing(false);
    } catch (error) {
      setError('displayName', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <SettingsRow
        icon={PenLine}
        hasDivider={false}
        title={translate('account.displayName.title')}
        subtitle={displayName || translate('account.displayName.unset')}
        onPress={() => setIsEditing(true)}
      />
      <ModalSheet
        isVisible={isEditing}
        title={translate('account.displayName.title')}
        onClose={() => setIsEditing(false)}
        footer={
          <Button
            label={translate('account.displayName.save')}
            isLoading={formState.isSubmitting}
            onPress={saveName}
          />
        }
      >
        <Controller
          control={control}
          name="displayName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={translate('account.displayName.label')}
              hint={translate('account.displayName.hint')}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onSubmitEditing={saveName}
              autoFocus
              autoCapitalize="words"
              enterKeyHint="done"
            />
          )}
        />
      </ModalSheet>
    </>
  );
}
