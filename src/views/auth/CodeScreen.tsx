import { fields } from '../../../domain/fields';
import { compactNumber } from '../../../domain/numbers';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import type { ApiError } from '../../store/api';
import { useSendCode, useVerifyCode } from '../../store/auth';
import { useDemo } from '../../store/city';
import { useCountdown } from '../../store/clock';
import { formatWait } from '../../utils/dates';
import { strings } from '../../utils/strings';
import type { ScreenProps } from '../navigation/routes';
import { DemoTexts } from '../common/DemoTexts';
import { OnlineButton } from '../common/OnlineButton';
import { Page } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

/** In the demo, the code that would have been texted to this mobile. */
function DemoCode({ mobile, onUse }: { mobile: string; onUse(code: string): void }) {
  // However the number was spelled, it ends as its E.164 form does.
  const ending = compactNumber(mobile).replace(/\D/g, '').slice(-9);
  const sent = useDemo()?.texts.find(({ to, body }) => to.endsWith(ending) && /^\d/.test(body));
  if (!sent) return null;
  return (
    <DemoTexts texts={[sent]}>
      <Button kind="secondary" label={strings.demo.useCode} onPress={() => onUse(sent.body.replace(/\D.*/, ''))} />
    </DemoTexts>
  );
}

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const text = strings.signIn;
  const { mobile } = route.params;
  const [resendIn, setResendIn] = useCountdown(route.params.resendIn);
  const [lockedFor, setLockedFor] = useCountdown();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();
  const form = useSaveForm({ code: '' }, { asksBeforeLeaving: false });

  const onError = ({ code, retryAfter = 0 }: ApiError): void => void (code === 'locked' && setLockedFor(retryAfter));
  const verify = () => {
    sendCode.reset();
    return form.submit(({ code }) => verifyCode.mutateAsync({ mobile, code }, { onError }));
  };
  const resend = (): void => {
    form.clearErrors();
    sendCode.mutate(mobile, { onSuccess: setResendIn, onError });
  };
  // A lock has its own notice, which counts down and then goes.
  const failure = sendCode.error ?? (form.error ? verifyCode.error : null);

  return (
    <Page
      error={failure?.code === 'locked' ? undefined : failure?.message}
      footer={<OnlineButton label={text.title} disabled={lockedFor > 0} busy={form.isBusy} onPress={verify} />}
    >
      <Stack gap={2}>
        <Text color="muted">{text.sentTo}</Text>
        <Text variant="title">{mobile}</Text>
      </Stack>
      <FormField
        control={form.control}
        name="code"
        rule={fields.code}
        label={text.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verify}
      />
      {lockedFor > 0 ? (
        <Notice message={text.locked(formatWait(lockedFor))} />
      ) : (
        <OnlineButton
          kind="plain"
          label={resendIn > 0 ? text.resendIn(formatWait(resendIn)) : text.resend}
          disabled={resendIn > 0}
          busy={sendCode.isPending}
          onPress={resend}
        />
      )}
      <DemoCode
        mobile={mobile}
        onUse={(code) => {
          form.setValue('code', code);
          void verify();
        }}
      />
    </Page>
  );
}
