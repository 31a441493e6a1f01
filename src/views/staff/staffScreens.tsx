import type { ComponentType } from 'react';
import type { Strings } from '../../utils/strings';
import { cashText } from '../../utils/strings/cash';
import { imports } from '../../utils/strings/imports';
import { reports } from '../../utils/strings/reports';
import { staffText } from '../../utils/strings/staff';
import type { Stack } from '../navigation/Navigators';
import type { ScreenProps } from '../navigation/routes';
import { callerScreens } from './callerScreens';
import { entriesOptions, EntriesScreen } from './cash/EntriesScreen';
import { HandInScreen } from './cash/HandInScreen';
import { ReversalScreen } from './cash/ReversalScreen';
import { DriverScreen, TankerScreen } from './fleet/FleetForms';
import { FleetImportScreen } from './fleet/FleetImportScreen';
import { CountedComplaintsScreen } from './reports/CountedComplaintsScreen';
import { figureOptions, FigureScreen } from './reports/FigureScreen';
import { MoveScreen } from './requests/MoveScreen';
import { ReasonScreen } from './requests/ReasonScreen';

/** The screens that are the same in a clerk's navigator and an admin's. */
export function staffScreens(
  stack: typeof Stack,
  strings: Strings,
  Move: ComponentType<ScreenProps<'Move'>> = MoveScreen,
) {
  const { Screen } = stack;
  return (
    <>
      {callerScreens(stack, strings)}
      <Screen name="Reject" component={ReasonScreen} options={{ title: staffText.desk.rejectTitle }} />
      <Screen name="Recall" component={ReasonScreen} options={{ title: staffText.desk.recallTitle }} />
      <Screen name="Urgent" component={ReasonScreen} options={{ title: staffText.desk.urgentTitle }} />
      <Screen name="Move" component={Move} options={({ route }) => ({ title: staffText.desk[route.params.action] })} />
      <Screen name="Figure" component={FigureScreen} options={figureOptions} />
      <Screen
        name="CountedComplaints"
        component={CountedComplaintsScreen}
        options={{ title: reports.complaints.title }}
      />
      <Screen name="CashEntries" component={EntriesScreen} options={entriesOptions} />
      <Screen name="HandIn" component={HandInScreen} options={{ title: cashText.handIn.title }} />
      <Screen name="Reversal" component={ReversalScreen} options={{ title: cashText.reversal.title }} />
      <Screen name="FleetImport" component={FleetImportScreen} options={{ title: imports.fleet.title }} />
      <Screen name="Tanker" component={TankerScreen} options={{ title: strings.request.tanker }} />
      <Screen name="Driver" component={DriverScreen} options={{ title: strings.request.driver }} />
    </>
  );
}
