import { fields } from '../../../domain/fields';
import { TankerArt, WaveBand } from '../../components/art';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { Heading, Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { useSendCode } from '../../store/auth';
import { useDemo } from '../../store/city';
import { strings } from '../../utils/strings';
import type { ScreenProps } from '../navigation/routes';
import { DemoTexts } from '../common/DemoTexts';
import { OnlineButton } from '../common/OnlineButton';
import { Page } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const text = strings.signIn;
  const demo = useDemo();
  const sendCode = useSendCode();
  const form = useSaveForm({ mobile: '' }, { asksBeforeLeaving: false });
  const send = () =>
    form.submit(
      async ({ mobile }) => ({ mobile, resendIn: await sendCode.mutateAsync(mobile) }),
      (sent) => navigation.navigate('Code', sent),
    );

  return (
    <Page
      hero={
        <WaveBand>
          <TankerArt width={160} />
          <Heading variant="figure" color="onBand">
            {strings.appName}
          </Heading>
          <Text color="onBandMuted">{text.tagline}</Text>
        </WaveBand>
      }
      error={form.error}
      footer={<OnlineButton label={text.send} busy={form.isBusy} onPress={send} />}
    >
      <FormField
        control={form.control}
        name="mobile"
        rule={fields.mobile}
        label={text.mobile}
        hint={text.mobileHint}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={send}
      />
      {demo && (
        <>
          <Stack gap={8}>
            <Heading>{strings.demo.accounts}</Heading>
            <Text variant="small" color="muted">
              {strings.demo.accountsHint}
            </Text>
            {demo.accounts.map(({ name, mobile }) => (
              <Row
                key={mobile}
                onPress={() => {
                  form.setValue('mobile', mobile);
                  void send();
                }}
              >
                <Text variant="strong">{name}</Text>
              </Row>
            ))}
          </Stack>
          <DemoTexts texts={demo.texts} />
        </>
      )}
    </Page>
  );
}
