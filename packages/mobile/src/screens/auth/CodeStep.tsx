// The second step of sign-in: the code is submitted as soon as it is complete.

import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  endpoints,
  SIGN_IN_CODE_VALID_MINUTES,
  signInCodeSchema,
} from '@wayover/shared';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  Screen,
  ScreenHeader,
  TextField,
  useToast,
} from '../../components';
import { IconDisc } from '../../components/account/IconDisc';
import { SignInIntro } from '../../components/account/SignInIntro';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/apiError';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { translate } from '../../i18n';
import { typeScale } from '../../theme';

const codeFormSchema = endpoints.signIn.body.pick({ code: true });

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { account } = useServices();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(codeFormSchema),
    reValidateMode: 'onSubmit',
    defaultValues: { code: '' },
  });

  function showError(error: unknown): void {
    setError('code', { message: getErrorMessage(error) });
  }

  const signIn = handleSubmit(async ({ code }) => {
    try {
      await account.signIn(email, code);
      closeScreen();
    } catch (error) {
      showError(error);
    }
  });

  const resendCode = useMutation({
    mutationFn: () => account.requestSignInCode(email),
    onError: showError,
    onSuccess() {
      reset();
      showToast({ message: translate('account.signIn.codeResent') });
    },
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate('account.signIn.title')}
          onBack={onChangeEmail}
        />
      }
      footer={
        <Button
          label={translate('account.signIn.title')}
          isLoading={formState.isSubmitting}
          onPress={signIn}
        />
      }
    >
      <SignInIntro
        picture={<IconDisc icon={MailCheck} />}
        title={translate('account.signIn.codeTitle')}
        message={translate('account.signIn.codeMessage', {
          email,
          minutes: SIGN_IN_CODE_VALID_MINUTES,
        })}
      />
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('account.signIn.codeLabel')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={text => {
              field.onChange(text);
              if (
                signInCodeSchema.safeParse(text).success &&
                !formState.isSubmitting
              )
                signIn();
            }}
            autoFocus
            autoComplete="one-time-code"
            inputMode="numeric"
            style={styles.code}
          />
        )}
      />
      <Button
        label={translate('account.signIn.resendCode')}
        variant="link"
        size="small"
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.figure, letterSpacing: 8, textAlign: 'center' },
});
