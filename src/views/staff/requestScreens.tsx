import type { ComponentType } from 'react';
import type { Strings } from '../../utils/strings';
import { PostponeScreen } from '../common/PostponeScreen';
import type { Stack } from '../navigation/Navigators';
import type { ScreenProps } from '../navigation/routes';
import { DeskScreen } from './DeskScreen';
import { MoveScreen } from './MoveScreen';
import { ReasonScreen } from './ReasonScreen';
import { useMoveOn } from './useMoveOn';

function DeskPostponeScreen(props: ScreenProps<'Postpone'>) {
  const moveOn = useMoveOn(props.route.params.id, props.navigation.goBack);
  return <PostponeScreen {...props} onDone={moveOn} />;
}

/** A request's screens, in a clerk's navigator and an admin's. */
export const requestScreens = (
  { Screen }: typeof Stack,
  strings: Strings,
  Move: ComponentType<ScreenProps<'Move'>> = MoveScreen,
) => (
  <>
    <Screen name="Request" component={DeskScreen} options={{ title: strings.request.title }} />
    <Screen name="Reject" component={ReasonScreen} options={{ title: strings.desk.rejectTitle }} />
    <Screen name="Recall" component={ReasonScreen} options={{ title: strings.desk.recallTitle }} />
    <Screen name="Postpone" component={DeskPostponeScreen} options={{ title: strings.postpone.title }} />
    <Screen name="Move" component={Move} options={({ route }) => ({ title: strings.desk[route.params.action] })} />
  </>
);
