// Sign-in in two steps: the email address, then the code sent to it.

import { useState, type ReactNode } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useAndroidBack(isCodeSent, () => setIsCodeSent(false));

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  );
}
