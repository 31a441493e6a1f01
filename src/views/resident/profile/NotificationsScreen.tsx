import { useState } from 'react';
import type { Preferences } from '../../../../domain/schemas/account';
import { Button } from '../../../components/controls/Button';
import { Toggle } from '../../../components/controls/Toggle';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Rule } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useIsOffline } from '../../../store/api/connectivity';
import { turnPushOn, usePushPermission } from '../../../store/push/pushPermission';
import { useCity } from '../../../store/queries/city';
import { usePreferences, useSavePreferences } from '../../../store/queries/preferences';
import { LoadingPage, Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';

export function NotificationsScreen() {
  const text = useStrings().notifications;
  const { push } = useCity();
  const permission = usePushPermission();
  const isOffline = useIsOffline();
  const loaded = usePreferences();
  const save = useSavePreferences();
  const action = useAction();
  const [wanted, setWanted] = useState<Partial<Preferences>>();
  if (!loaded.data) return <LoadingPage on={loaded} />;

  // A switch moves at once, and goes back unless the save works.
  const shown = { ...loaded.data, ...(action.isBusy && wanted) };
  // After a lost answer the settings are read again, and may turn out to hold the change.
  const isSaved = Object.entries(wanted ?? {}).every(([name, value]) => shown[name as keyof Preferences] === value);
  const error = action.failure?.code === 'offline' ? text.unsure : action.error;
  const change = (choice: Partial<Preferences>) =>
    action.run(() => {
      setWanted(choice);
      return save(choice);
    });
  const toggle = (name: keyof typeof text.choices) => (
    <Toggle
      {...text.choices[name]}
      value={shown[name]}
      disabled={isOffline || action.isBusy}
      onChange={(value) => change({ [name]: value })}
    />
  );

  return (
    <Page shows={loaded} error={isSaved ? undefined : error}>
      {push && (
        <Card title={text.inApp}>
          {permission === 'unavailable' && <Notice tone="info" message={text.notHere} />}
          {(permission === 'askable' || permission === 'off') && (
            <>
              <Notice tone="info" message={text.blocked} />
              <Button kind="secondary" label={text.unblock} onPress={turnPushOn} />
            </>
          )}
          {toggle('pushRequests')}
          <Rule />
          {toggle('pushComplaints')}
        </Card>
      )}
      <Card title={text.byText}>
        {toggle('optionalTexts')}
        <Rule />
        <Text variant="small" color="muted">
          {text.alwaysTexted}
        </Text>
      </Card>
    </Page>
  );
}
