// Every screen of a resident's but Home, which a browser draws without waiting for these.
import type { ComponentType } from 'react';
import { ChooseScreen } from '../auth/ChooseScreen';
import { CodeScreen } from '../auth/CodeScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { SignUpScreen } from '../auth/SignUpScreen';
import { ComplaintScreen } from '../shared/complaints/ComplaintScreen';
import { NotReceivedScreen } from '../shared/complaints/NotReceivedScreen';
import { CorrectScreen } from '../shared/requests/CorrectScreen';
import { PostponeScreen } from '../shared/requests/PostponeScreen';
import { ComplaintsScreen } from './complaints/ComplaintsScreen';
import { NewComplaintScreen } from './complaints/NewComplaintScreen';
import { AddressScreen } from './profile/AddressScreen';
import { BillNumberScreen } from './profile/BillNumberScreen';
import { DeleteAccountScreen } from './profile/DeleteAccountScreen';
import { NameScreen } from './profile/NameScreen';
import { NotificationsScreen } from './profile/NotificationsScreen';
import { ProfileScreen } from './profile/ProfileScreen';
import { NewRequestScreen } from './requests/NewRequestScreen';
import { RequestScreen } from './requests/RequestScreen';
import { RequestsScreen } from './requests/RequestsScreen';

/** By the name of their route. */
const screens = {
  SignIn: SignInScreen,
  Code: CodeScreen,
  SignUp: SignUpScreen,
  Choose: ChooseScreen,
  Requests: RequestsScreen,
  Request: RequestScreen,
  NewRequest: NewRequestScreen,
  Postpone: PostponeScreen,
  Correct: CorrectScreen,
  Complaints: ComplaintsScreen,
  Complaint: ComplaintScreen,
  NewComplaint: NewComplaintScreen,
  NotReceived: NotReceivedScreen,
  Profile: ProfileScreen,
  Address: AddressScreen,
  Name: NameScreen,
  BillNumber: BillNumberScreen,
  DeleteAccount: DeleteAccountScreen,
  Notifications: NotificationsScreen,
};

export interface ResidentScreenProps {
  route: { name: keyof typeof screens };
}

/** Shows the screen that its route names. */
export function ResidentScreen(props: ResidentScreenProps) {
  const Screen = screens[props.route.name] as ComponentType<ResidentScreenProps>;
  return <Screen {...props} />;
}
