import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { t } from '../../constants/i18n';
import { reportCrash } from '../../platform/crashReports';
import { heldActiveOrders, routeToOrder } from './orderRoute';

function Crashed({ resetErrorBoundary: restart }) {
  const [order] = heldActiveOrders();
  return (
    <EmptyState icon="warning-outline" title={t('crash.title')} text={t('crash.text')}>
      {order && (
        <Button title={t('crash.toOrder')} onPress={() => restart(routeToOrder(order.id))} />
      )}
      <Button
        kind={order ? 'outline' : 'primary'}
        title={t('crash.toMap')}
        onPress={() => restart(null)}
      />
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
