// The first step of sign-in: asks for the address and requests a code.

import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@wayover/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  AppMark,
  Button,
  Note,
  Row,
  Screen,
  ScreenHeader,
  TextField,
} from '../../components';
import { SignInIntro } from '../../components/account/SignInIntro';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/apiError';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { translate } from '../../i18n';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const navigation = useStackNavigation();
  const { account } = useServices();
  // A code may have arrived although its request failed or was rate-limited.
  const [hasRequestFailed, setHasRequestFailed] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(endpoints.requestSignInCode.body),
    defaultValues: { email: initialEmail },
  });

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await account.requestSignInCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
      setHasRequestFailed(true);
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate('account.signIn.title')}
          backIcon="close"
        />
      }
      footer={
        <Button
          label={translate('account.signIn.sendCode')}
          isLoading={formState.isSubmitting}
          onPress={requestCode}
        />
      }
    >
      <SignInIntro
        picture={<AppMark size={56} />}
        title={translate('account.signIn.emailTitle')}
        message={translate('account.signIn.emailMessage')}
      />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('account.signIn.emailLabel')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={requestCode}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="send"
            inputMode="email"
          />
        )}
      />
      {hasRequestFailed && (
        <Button
          label={translate('account.signIn.enterCode')}
          variant="quiet"
          onPress={handleSubmit(({ email }) => onCodeSent(email))}
        />
      )}
      <Note icon={EyeOff} text={translate('account.signIn.privacyNote')} />
      <Note icon={FileText} text={translate('account.signIn.legalNote')} />
      <Row gap="xl" justify="center" wraps>
        {LEGAL_DOCUMENTS.map(name => (
          <Button
            key={name}
            label={translate(`legal.${name}.title`)}
            variant="link"
            onPress={() =>
              navigation.navigate('LegalDocument', { document: name })
            }
          />
        ))}
      </Row>
    </Screen>
  );
}
