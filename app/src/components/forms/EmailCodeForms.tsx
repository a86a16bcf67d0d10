import { CodeAnswer, CodeRequest, SIGN_IN_CODE_DIGITS } from '@taste-archive/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Outcome } from '@/data/write';
import { showToast } from '@/device/toast';
import { Button } from '@/ui/Button';
import { useSchemaForm } from '@/ui/forms/form';
import { FormText } from '@/ui/forms/FormText';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface Props {
  emailLabel: string;
  verb: string;
  requestCode: (email: string, retry: () => unknown) => Outcome<{ requestId: string }>;
  answerCode: (answer: { requestId: string; code: string }, retry: () => unknown) => Outcome;
  onProved?: () => void;
}

const Code = CodeAnswer.pick({ code: true });

const digitsOf = (text: string): string => text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS);

/** Proves an e-mail address: first the address, then the code that was sent to it. */
export function EmailCodeForms({
  emailLabel,
  verb,
  requestCode,
  answerCode,
  onProved,
}: Props): ReactNode {
  const [requestId, setRequestId] = useState('');

  const codeForm = useSchemaForm({
    schema: Code,
    initial: { code: '' },
    send: ({ code }): Outcome => answerCode({ requestId, code }, codeForm.submit),
    onSent: onProved,
  });
  const emailForm = useSchemaForm({
    schema: CodeRequest,
    initial: { email: '' },
    send: ({ email }): Outcome<{ requestId: string }> => requestCode(email, emailForm.submit),
    onSent(request) {
      if (requestId) showToast('We sent a new code');
      setRequestId(request.requestId);
      codeForm.reset();
    },
  });

  if (!requestId) {
    return (
      <View key="email" style={layout.stack}>
        <FormText
          form={emailForm}
          name="email"
          label={emailLabel}
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          submits
        />
        <Button
          label="Send code"
          busy={emailForm.formState.isSubmitting}
          onPress={emailForm.submit}
        />
      </View>
    );
  }
  return (
    <View key="code" style={layout.stack}>
      <Text>
        We sent {SIGN_IN_CODE_DIGITS} digits to{' '}
        <Text bold>{emailForm.getValues('email').trim()}</Text>.
      </Text>
      <FormText
        form={codeForm}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        tidy={digitsOf}
        submits
        style={{ fontSize: 20, letterSpacing: 4 }}
      />
      <Button label={verb} busy={codeForm.formState.isSubmitting} onPress={codeForm.submit} />
      <View style={layout.row}>
        <Button label="Resend code" kind="quiet" onPress={emailForm.submit} style={layout.fill} />
        <Button
          label="Change address"
          kind="quiet"
          onPress={() => setRequestId('')}
          style={layout.fill}
        />
      </View>
    </View>
  );
}
