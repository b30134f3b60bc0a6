import { signInCodeSchema } from '@all-one/domain/accounts';
import { useEffect, useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useServices } from '../../services';
import { Button, Card, Screen, ScrollContent, Text, TextInput } from '../../ui';
import { AccountSwitchDialog } from './account-switch-dialog';
import { clearPendingEmail } from './pending-sign-in';
import { ResendCodeButton } from './resend-code-button';
import { useCodeVerification } from './use-code-verification';

export function CodeScreen({ navigation, route }: RouteProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const services = useServices();
  const [codeText, setCodeText] = useState('');
  const { state, verifyCode, completeSignIn, resetState } = useCodeVerification(email, () =>
    navigation.popToTop(),
  );
  const isVerifying = state.status === 'verifying';

  useEffect(
    () => navigation.addListener('beforeRemove', () => void clearPendingEmail(services)),
    [navigation, services],
  );

  function submitCode(text: string): void {
    if (signInCodeSchema.isValidSync({ code: text }))
      void verifyCode(signInCodeSchema.cast({ code: text }).code);
  }

  function handleCodeChange(text: string): void {
    if (isVerifying) return;
    setCodeText(text);
    resetState();
    submitCode(text);
  }

  return (
    <Screen
      title="Check your email"
      footer={
        <Button
          variant="filled"
          size="large"
          label={isVerifying ? 'Signing in…' : 'Sign in'}
          disabled={isVerifying || !signInCodeSchema.isValidSync({ code: codeText })}
          onPress={() => submitCode(codeText)}
        />
      }
    >
      <ScrollContent>
        <Card>
          <Text>
            We sent a 6-digit code to <Text weight="semibold">{email}</Text>. It works for 10
            minutes.
          </Text>
          <TextInput
            label="Code"
            variant="title"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            value={codeText}
            onChangeText={handleCodeChange}
            errorMessage={
              state.status === 'invalid_code'
                ? 'That code is wrong or has expired. Check it, or ask for a new one.'
                : undefined
            }
          />
          <ResendCodeButton email={email} />
        </Card>
      </ScrollContent>
      {state.status === 'account_differs' && (
        <AccountSwitchDialog
          previousSession={state.previousSession}
          email={email}
          onConfirm={(options) => completeSignIn(state.credentials, options)}
          onCancel={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
