import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../constants/theme';
import { judgeNavigation } from './formNavigation';

// A browser shows us the frame's address only once it is back on our own origin.
function addressOf(frame) {
  try {
    return frame.contentWindow.location.href;
  } catch {
    return null;
  }
}

export default function HostedForm({ form, title, onReturn }) {
  const [isLoaded, setLoaded] = useState(false);

  function checkArrival({ currentTarget }) {
    setLoaded(true);
    if (judgeNavigation({ url: addressOf(currentTarget) }, form) === 'return') onReturn();
  }

  return (
    <>
      <iframe
        title={title}
        src={form.url}
        // It may neither open windows nor lead the app's own page away.
        sandbox="allow-forms allow-scripts allow-same-origin"
        referrerPolicy="no-referrer"
        onLoad={checkArrival}
        style={{ flex: 1, border: 0, background: colors.text }}
      />
      {!isLoaded && <ActivityIndicator size="large" color={colors.accent} style={styles.loading} />}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { position: 'absolute', inset: 0, backgroundColor: colors.ground },
});
