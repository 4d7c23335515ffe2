import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { t } from '../../constants/i18n';
import { reportCrash } from '../../platform/crashReports';
import { heldActiveOrders } from '../../services/orderCache';
import useDispatcher from '../ride/parts/useDispatcher';
import { routeToOrder } from './orderRoute';

function Crashed({ resetErrorBoundary: restart }) {
  const [order] = heldActiveOrders();
  const call = useDispatcher();
  return (
    <EmptyState icon="warning-outline" title={t('crash.title')} text={t('crash.text')}>
      <Button
        title={t(order ? 'crash.toOrder' : 'crash.toMap')}
        onPress={() => restart(order && routeToOrder(order.id))}
        style={styles.button}
      />
      {call && <Button kind="outline" icon="call-outline" style={styles.button} {...call} />}
    </EmptyState>
  );
}

/** Catches a screen that fails to draw. `children` gets the navigation state to start again from. */
export default function CrashGuard({ children }) {
  const [startState, setStartState] = useState(undefined);
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={reportCrash}
      onReset={({ args: [route] }) =>
        setStartState(route ? { index: 1, routes: [{ name: 'HomeTabs' }, route] } : undefined)
      }
    >
      {children(startState)}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'stretch' } });
