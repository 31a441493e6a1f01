import { useStrings } from '../../components/language/useStrings';
import { TitleBar } from '../../components/layout/SplitView';
import { staffText } from '../../utils/strings/staff';
import { Container } from '../navigation/Navigators';
import { useOpen } from '../navigation/panels';
import { agentPaths, type ScreenProps } from '../navigation/routes';
import { createSplit } from '../navigation/SplitNavigator';
import { SignOutButton } from '../shared/account/SignOutButton';
import { callerScreens } from '../staff/callerScreens';
import { ConsumerScreen } from '../staff/callers/ConsumerScreen';
import { FindScreen } from '../staff/callers/FindScreen';

const Split = createSplit({
  sections: ['Consumers'],
  titleBar: () => <TitleBar title={staffText.callers.helpline} trail={<SignOutButton kind="onBand" />} />,
  isPanelWide: () => false,
});

/** The next caller takes the last one's place. */
function HelplineScreen(props: ScreenProps<'Consumers'>) {
  return <FindScreen {...props} open={useOpen()} />;
}

/** The helpline: a search for the caller, and beside it all that staff do for one. */
export function AgentRoot() {
  const strings = useStrings();
  return (
    <Container linking={{ config: { initialRouteName: 'Consumers', screens: agentPaths } }}>
      <Split.Navigator>
        <Split.Screen name="Consumers" component={HelplineScreen} options={{ title: staffText.callers.helpline }} />
        <Split.Screen name="Consumer" component={ConsumerScreen} options={{ title: strings.consumers.title }} />
        {callerScreens(Split, strings)}
      </Split.Navigator>
    </Container>
  );
}
