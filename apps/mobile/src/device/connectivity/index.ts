import NetInfo from '@react-native-community/netinfo';
import { environment } from '../environment';
import type { Connectivity } from './types';

// Left alone, netinfo asks a Google address every minute. Our own calls tell us as much.
NetInfo.configure({
  reachabilityUrl: `${environment.serverUrl}/healthz`,
  reachabilityShouldRun: () => false,
});

export const connectivity: Connectivity = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
