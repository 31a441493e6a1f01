import { useState } from 'react';
import { fields } from '../../../domain/fields';
import { limits } from '../../../domain/limits';
import { compactNumber } from '../../../domain/numbers';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { FormField } from '../../components/forms/FormField';
import { useStrings } from '../../components/language/useStrings';
import { Stack } from '../../components/layout/containers';
import { Text } from '../../components/theme/Text';
import type { ApiError } from '../../store/api/apiError';
import { useCountdown } from '../../store/device/clock';
import { useDemo } from '../../store/queries/city';
import { useSendCode, useVerifyCode } from '../../store/session/auth';
import { formatWait } from '../../utils/format/dates';
import type { ScreenProps } from '../navigation/routes';
import { DemoTexts } from '../shared/account/DemoTexts';
import { useSaveForm } from '../shared/forms/useSaveForm';
import { OnlineButton } from '../shared/page/OnlineButton';
import { Page } from '../shared/page/Page';

/** In the demo, the code that would have been texted to this mobile. */
function DemoCode({ mobile, onUse }: { mobile: string; onUse(code: string, totp?: string): void }) {
  const strings = useStrings();
  // However the number was spelled, it ends as its E.164 form does.
  const ending = compactNumber(mobile).replace(/\D/g, '').slice(-9);
  const demo = useDemo();
  const totp = demo?.accounts.find((account) => account.mobile.endsWith(ending))?.totp;
  const sent = demo?.texts.find(({ to, body }) => to.endsWith(ending) && /^\d/.test(body));
  if (!sent) return null;
  return (
    <DemoTexts texts={[sent]}>
      {totp && <Text>{strings.demo.totp(totp)}</Text>}
      <Button
        kind="secondary"
        label={strings.demo.useCode}
        onPress={() => onUse(sent.body.replace(/\D.*/, ''), totp)}
      />
    </DemoTexts>
  );
}

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const strings = useStrings();
  const text = strings.signIn;
  const { mobile, isKept } = route.params;
  const [isSent, setIsSent] = useState(route.params.isSent);
  const [resendIn, setResendIn] = useCountdown(isSent ? limits.resendSeconds : 0);
  const [lockedFor, setLockedFor] = useCountdown();
  const [needsTotp, setNeedsTotp] = useState(false);
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode(isKept);
  const form = useSaveForm({ code: '', totp: '' }, { asksBeforeLeaving: false });

  /** A lock has its own notice, which counts down, and a second factor its own field. */
  function explain(error: ApiError): void {
    if (error.field === 'totp') setNeedsTotp(true);
    if (error.code === 'totp_required') return;
    if (error.code !== 'locked') throw error;
    setLockedFor(error.retryAfter ?? 0);
  }
  const verify = () => form.submit((codes) => verifyCode({ mobile, ...codes }).catch(explain), undefined, 'verify');
  function showSent(): void {
    setIsSent(true);
    setResendIn(limits.resendSeconds);
    form.reset();
  }
  const resend = () => form.run(() => sendCode(mobile).then(showSent, explain), 'resend');

  return (
    <Page
      error={form.error}
      footer={
        <OnlineButton label={text.title} disabled={lockedFor > 0} busy={form.running === 'verify'} onPress={verify} />
      }
    >
      <Stack gap={2}>
        <Text color="muted">{isSent ? text.sentTo : text.codeFor}</Text>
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
      {needsTotp && (
        <FormField
          control={form.control}
          name="totp"
          rule={fields.totp}
          label={text.totp}
          hint={text.totpHint}
          inputMode="numeric"
          autoFocus
          onSubmitEditing={verify}
        />
      )}
      {lockedFor > 0 ? (
        <Notice message={text.locked(formatWait(strings, lockedFor))} />
      ) : (
        <OnlineButton
          kind="plain"
          label={resendIn > 0 ? text.resendIn(formatWait(strings, resendIn)) : text.resend}
          disabled={resendIn > 0}
          busy={form.running === 'resend'}
          onPress={resend}
        />
      )}
      <DemoCode
        mobile={mobile}
        onUse={(code, totp = '') => {
          form.setValue('code', code);
          form.setValue('totp', totp);
          void verify();
        }}
      />
    </Page>
  );
}
