import NetInfo from '@react-native-community/netinfo';

/** Tells whether the device may have a connection, now and at each change, until the function returned is called. */
export function watchNetworkState(onChange: (mayBeConnected: boolean) => void): () => void {
  // Its own reachability test would call a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
