import { useNavigation } from '@react-navigation/native';
import { classIn } from '../../../../domain/classes';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact, Stack, Wrap } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import { chooseLanguage } from '../../../store/language/languageChoice';
import { useAddresses } from '../../../store/queries/addresses';
import { useCity } from '../../../store/queries/city';
import { useConsumer, useMe } from '../../../store/queries/profile';
import { LanguageSwitch } from '../../shared/account/LanguageSwitch';
import { SignOutButton } from '../../shared/account/SignOutButton';
import { AddAddressButton } from '../../shared/address/AddAddressButton';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { BillNumber } from './BillNumber';

export function ProfileScreen() {
  const strings = useStrings();
  const text = strings.profile;
  const navigation = useNavigation();
  const consumer = useConsumer();
  const { classes, languages } = useCity();
  const matches = useMe().data?.matches;
  const addresses = useAddresses();

  return (
    <Page shows={addresses}>
      <Card>
        <Heading variant="title">{consumer.name}</Heading>
        <Fact name={text.consumerNo} value={consumer.consumerNo} />
        <Fact name={text.mobile} value={consumer.mobile} />
        {classes.length > 1 && <Fact name={text.class} value={classIn(classes, consumer.class).name} />}
        <OnlineButton kind="secondary" label={text.editName} onPress={() => navigation.navigate('Name')} />
        {matches && (
          <OnlineButton kind="secondary" label={strings.choose.switch} onPress={() => navigation.navigate('Choose')} />
        )}
      </Card>
      <LanguageSwitch
        kind="secondary"
        listed={languages}
        onChoose={(language) => chooseLanguage(language, consumer.id)}
      />
      {consumer.link === 'verified' ? (
        <Card>
          <BillNumber consumer={consumer} />
        </Card>
      ) : (
        <Row onPress={() => navigation.navigate('BillNumber')}>
          {consumer.existingConsumerNo ? (
            <BillNumber consumer={consumer} />
          ) : (
            <Text variant="strong">{strings.bill.add}</Text>
          )}
        </Row>
      )}
      <Row onPress={() => navigation.navigate('Notifications')}>
        <Text variant="strong">{strings.notifications.title}</Text>
      </Row>
      <Stack gap={8}>
        <Heading>{text.addresses}</Heading>
        {addresses.data?.map(({ id, label, text: address }) => (
          <Row key={id} onPress={() => navigation.navigate('Address', { id })}>
            <Wrap>
              <Text variant="strong">{label}</Text>
              {id === consumer.defaultAddressId && <Chip label={strings.address.default} tone="info" />}
            </Wrap>
            <Text color="muted">{address}</Text>
          </Row>
        )) ?? <LoadingOrError on={addresses} />}
        <AddAddressButton
          kind="secondary"
          count={addresses.data?.length}
          onPress={() => navigation.navigate('Address')}
        />
      </Stack>
      <SignOutButton kind="plain" />
      <Button kind="plain" label={strings.deletion.title} onPress={() => navigation.navigate('DeleteAccount')} />
    </Page>
  );
}
