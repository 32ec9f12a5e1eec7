import NetInfo from '@react-native-community/netinfo';

// The library would otherwise probe a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener) => NetInfo.addEventListener(listener);
