import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Check } from '../../components/controls/Check';
import { Row } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { TankerArt, WaveBand } from '../../components/graphics/art';
import { useStrings } from '../../components/language/useStrings';
import { Stack, Wrap } from '../../components/layout/containers';
import { Heading, Text } from '../../components/theme/Text';
import { chooseLanguage } from '../../store/language/languageChoice';
import { useCityQuery, useDemo } from '../../store/queries/city';
import { useSendCode } from '../../store/session/auth';
import { canForgetSession, useSession } from '../../store/session/session';
import type { ScreenProps } from '../navigation/routes';
import { DemoOutbox } from '../shared/account/DemoTexts';
import { LanguageSwitch } from '../shared/account/LanguageSwitch';
import { MobileField } from '../shared/forms/personFields';
import { useSaveForm } from '../shared/forms/useSaveForm';
import { OnlineButton } from '../shared/page/OnlineButton';
import { Page } from '../shared/page/Page';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const strings = useStrings();
  const text = strings.signIn;
  const languages = useCityQuery().data?.languages;
  const demo = useDemo();
  const ending = useSession((session) => session?.ending);
  const [isKept, setIsKept] = useState(false);
  const sendCode = useSendCode();
  const form = useSaveForm({ mobile: '' }, { asksBeforeLeaving: false });
  const toCode = (isSent: boolean) =>
    form.submit(
      async ({ mobile }) => (isSent ? sendCode(mobile).then(() => mobile) : mobile),
      (mobile) => navigation.navigate('Code', { mobile, isSent, isKept }),
    );
  const send = () => toCode(true);

  return (
    <Page
      hero={
        <WaveBand>
          <Wrap spread>
            <TankerArt width={160} />
            <LanguageSwitch kind="onBand" listed={languages} onChoose={chooseLanguage} />
          </Wrap>
          <Heading variant="figure" color="onBand">
            {strings.appName}
          </Heading>
          <Text color="onBandMuted">{text.tagline}</Text>
        </WaveBand>
      }
      error={form.error}
      footer={<OnlineButton label={text.send} busy={form.isBusy} onPress={send} />}
    >
      <Notice
        tone={ending === 'deleted' || ending === 'everywhere' ? 'info' : 'waiting'}
        message={ending && text.ended[ending]}
      />
      <MobileField
        control={form.control}
        name="mobile"
        label={text.mobile}
        hint={text.mobileHint}
        autoComplete="tel"
        onSubmitEditing={send}
      />
      <Stack gap={0}>
        {canForgetSession && <Check label={text.keep} value={isKept} onChange={setIsKept} />}
        <Button kind="plain" label={text.haveCode} onPress={() => toCode(false)} />
      </Stack>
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
          <DemoOutbox />
        </>
      )}
    </Page>
  );
}
