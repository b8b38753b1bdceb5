import NetInfo from '@react-native-community/netinfo';

export const watchOffline = (onChange: (offline: boolean) => void): (() => void) => {
  // By default NetInfo pings a third party to see whether the internet is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(({isConnected}) => onChange(isConnected === false));
};
