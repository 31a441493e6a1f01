import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { onPushTap } from '../../store/push/messaging';
import { dismissQuestion } from '../../store/ui/question';
import { pushedRecord } from '../../utils/records/pushedRecord';

/** Opens the record of a tapped push. A navigator with no such screen, as at sign-in, uses the tap up. */
export function PushTaps() {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(
    () =>
      onPushTap((data) => {
        const record = pushedRecord(data);
        if (!record || !navigation?.getRootState()?.routeNames.includes(record.kind)) return;
        const shown = navigation.getCurrentRoute() as { name: string; params?: { id?: string } } | undefined;
        if (shown?.name === record.kind && shown.params?.id === record.id) return;
        dismissQuestion();
        // A screen of its own: one that was reused would carry a half-typed reply over to this record.
        navigation.dispatch(StackActions.push(record.kind, { id: record.id }));
      }),
    [navigation],
  );
  return null;
}
