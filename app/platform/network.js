import NetInfo from '@react-native-community/netinfo';

// Its own probe asks a Google host, which may be blocked while our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the phone joins, leaves or changes a network. It is a hint, never a verdict. */
export function onNetworkChange(listener) {
  let known;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    if (known && known !== current) listener();
    known = current;
  });
}
