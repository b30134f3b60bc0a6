import { codeRequestSchema } from '@all-one/domain/accounts';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useServices } from '../../services';
import {
  Button,
  Card,
  Screen,
  ScrollContent,
  Text,
  TextField,
  useSubmitHandler,
  useValidatedForm,
} from '../../ui';
import { requestSignInCode } from './auth-requests';

export function EmailScreen({ navigation, route }: RouteProps<'SignInEmail'>): ReactNode {
  const services = useServices();
  const form = useValidatedForm(codeRequestSchema, { email: route.params?.email ?? '' });
  const { isValid, isSubmitting, touchedFields, errors } = form.formState;
  const submitForm = useSubmitHandler({ form, onSave: sendCode });

  async function sendCode({ email }: { email: string }): Promise<boolean> {
    const isSent = await requestSignInCode(services, email, submitForm);
    // The user may have cancelled while the request was in flight.
    if (isSent && navigation.isFocused()) navigation.navigate('SignInCode', { email });
    return isSent;
  }

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          variant="filled"
          size="large"
          label={isSubmitting ? 'Sending…' : 'Email me a code'}
          disabled={!isValid || isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <Card>
          <Text>
            We’ll email you a 6-digit code. Any email address works, and there is no password.
          </Text>
          <TextField
            control={form.control}
            name="email"
            label="Email address"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            returnKeyType="send"
            // Every address is invalid until it is fully typed.
            errorMessage={touchedFields.email ? errors.email?.message : undefined}
            onSubmitEditing={submitForm}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
