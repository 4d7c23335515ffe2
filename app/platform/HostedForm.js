import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '../constants/theme';
import { judgeNavigation } from './formNavigation';

// The WebView hands whatever this list leaves out to another app, without asking our guard.
const EVERY_ORIGIN = ['*'];

const ignore = () => {};

const renderLoading = () => (
  <ActivityIndicator size="large" color={colors.accent} style={styles.loading} />
);

/** The card provider's page. `onReturn` runs when it sends the rider back to us. */
export default function HostedForm({ form, title, onReturn, onFailure }) {
  function allow(request) {
    const verdict = judgeNavigation(request, form);
    if (verdict === 'return') onReturn();
    return verdict === 'load';
  }

  // Android asks nothing before a POST, and loads a page anyway if our answer is slow.
  function checkArrival({ url }) {
    if (url && !allow({ url })) onFailure();
  }

  return (
    <WebView
      aria-label={title}
      source={{ uri: form.url }}
      incognito
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={allow}
      onNavigationStateChange={checkArrival}
      onOpenWindow={ignore}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      startInLoadingState
      renderLoading={renderLoading}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.text },
  loading: { position: 'absolute', inset: 0, backgroundColor: colors.ground },
});
