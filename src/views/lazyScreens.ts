// A phone has every screen in its bundle. A browser fetches these on demand.
export { AdminRoot } from './admin/AdminRoot';
export { AgentRoot } from './agent/AgentRoot';
export { DeskRoot } from './desk/DeskRoot';
export { ResidentScreen } from './resident/residentScreens';
