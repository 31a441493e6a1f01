import { getStateFromPath } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useStrings } from '../../components/language/useStrings';
import { admin } from '../../utils/strings/admin';
import { classesText } from '../../utils/strings/classes';
import { flagsText } from '../../utils/strings/flags';
import { rulingsText } from '../../utils/strings/rulings';
import { keysText } from '../../utils/strings/keys';
import { zonesText } from '../../utils/strings/zones';
import { audit } from '../../utils/strings/audit';
import { Container } from '../navigation/Navigators';
import { FleetScreen } from '../staff/fleet/FleetScreen';
import { staffScreens } from '../staff/staffScreens';
import { AuditorGate } from './AuditorGate';
import { AuditEntryScreen, AuditScreen } from './city/AuditScreens';
import { CityScreen } from './city/CityScreen';
import { ClosureScreen, ClosuresScreen } from './hydrants/ClosureScreens';
import { HydrantScreen } from './hydrants/HydrantScreen';
import { HydrantsScreen } from './hydrants/HydrantsScreens';
import { WaitlistMoveScreen } from './hydrants/Waitlist';
import { AllCashScreen, AllReportsScreen } from './operations/AllReportsScreen';
import { AllTankersScreen } from './operations/AllTankersScreen';
import { AllComplaintsScreen, ComplaintMoveScreen } from './operations/ComplaintScreens';
import { FlagScreen } from './operations/FlagScreen';
import { FlagsScreen } from './operations/FlagsScreen';
import { OutLongScreen } from './operations/OutLongScreen';
import { OverviewScreen } from './operations/OverviewScreen';
import { AdminMoveScreen, AllRequestsScreen } from './operations/RequestsScreen';
import { RuleScreen } from './operations/RuleScreen';
import { RulingsScreen } from './operations/RulingsScreen';
import { BillingRegisterScreen } from './people/BillingRegisterScreen';
import { ConsumerClassScreen } from './people/ConsumerClass';
import {
  AllClaimsScreen,
  ConsumerAccountScreen,
  ConsumerMobileScreen,
  ConsumersScreen,
} from './people/ConsumerScreens';
import { KeyScreen, KeysScreen } from './people/KeyScreens';
import { StaffMemberScreen, StaffScreen } from './people/StaffScreens';
import { SuspendScreen } from './people/SuspendScreen';
import { adminPaths, sectionNames, sections } from './routes';
import { Split } from './SideBar';
import { ClassesScreen } from './tariffs/ClassesScreen';
import { ClassScreen } from './tariffs/ClassScreen';
import { TariffScreen } from './tariffs/TariffScreen';
import { TariffsScreen } from './tariffs/TariffsScreen';
import { ZoneImportScreen } from './zones/ZoneImportScreen';
import { ZoneScreen } from './zones/ZoneScreen';
import { ZonesScreen } from './zones/ZonesScreen';

const sectionScreens = {
  Overview: OverviewScreen,
  AllRequests: AllRequestsScreen,
  AllTankers: AllTankersScreen,
  AllComplaints: AllComplaintsScreen,
  Rulings: RulingsScreen,
  Flags: FlagsScreen,
  AllReports: AllReportsScreen,
  AllCash: AllCashScreen,
  Consumers: ConsumersScreen,
  Claims: AllClaimsScreen,
  Hydrants: HydrantsScreen,
  Closures: ClosuresScreen,
  Zones: ZonesScreen,
  Tariffs: TariffsScreen,
  Classes: ClassesScreen,
  Staff: StaffScreen,
  Keys: KeysScreen,
  BillingRegister: BillingRegisterScreen,
  City: CityScreen,
  Audit: AuditScreen,
};

/** A panel's address opens it beside its own section. */
const withSection: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const name = sectionNames.find((section) =>
    sections[section].panels.some((panel) => panel === state?.routes[0]?.name),
  );
  return state && name ? { routes: [{ name }, ...state.routes] } : state;
};

export function AdminRoot() {
  const strings = useStrings();
  return (
    <Container linking={{ config: { screens: adminPaths }, getStateFromPath: withSection }}>
      <Split.Navigator>
        <Split.Group screenLayout={({ route, children }) => <AuditorGate route={route}>{children}</AuditorGate>}>
          {sectionNames.map((name) => (
            <Split.Screen
              key={name}
              name={name}
              component={sectionScreens[name] as ComponentType}
              options={{ title: sections[name].title }}
            />
          ))}
          {staffScreens(Split, strings, AdminMoveScreen)}
          <Split.Screen
            name="ComplaintMove"
            component={ComplaintMoveScreen}
            options={({ route }) => ({ title: admin.complaints.titles[route.params.action] })}
          />
          <Split.Screen
            name="Consumer"
            component={ConsumerAccountScreen}
            options={{ title: strings.consumers.title }}
          />
          <Split.Screen
            name="ConsumerMobile"
            component={ConsumerMobileScreen}
            options={{ title: admin.consumers.changeMobile }}
          />
          <Split.Screen
            name="ConsumerClass"
            component={ConsumerClassScreen}
            options={{ title: classesText.ofConsumer.change }}
          />
          <Split.Screen name="OutLong" component={OutLongScreen} options={{ title: admin.overview.outLong.title }} />
          <Split.Screen name="Rule" component={RuleScreen} options={{ title: rulingsText.one }} />
          <Split.Screen name="Flag" component={FlagScreen} options={{ title: flagsText.one }} />
          <Split.Screen name="Suspend" component={SuspendScreen} options={{ title: admin.suspension.title }} />
          <Split.Screen name="WaitlistMove" component={WaitlistMoveScreen} options={{ title: admin.waitlist.title }} />
          <Split.Screen name="Hydrant" component={HydrantScreen} options={{ title: admin.hydrant }} />
          <Split.Screen name="HydrantFleet" component={FleetScreen} options={{ title: admin.hydrants.fleet }} />
          <Split.Screen name="Closure" component={ClosureScreen} options={{ title: admin.closures.one }} />
          <Split.Screen name="Zone" component={ZoneScreen} options={{ title: zonesText.one }} />
          <Split.Screen name="ZoneImport" component={ZoneImportScreen} options={{ title: zonesText.import }} />
          <Split.Screen name="Tariff" component={TariffScreen} options={{ title: admin.tariffs.one }} />
          <Split.Screen name="Class" component={ClassScreen} options={{ title: classesText.one }} />
          <Split.Screen name="Key" component={KeyScreen} options={{ title: keysText.one }} />
          <Split.Screen name="StaffMember" component={StaffMemberScreen} options={{ title: admin.staff.one }} />
          <Split.Screen name="AuditEntry" component={AuditEntryScreen} options={{ title: audit.one }} />
        </Split.Group>
      </Split.Navigator>
    </Container>
  );
}
