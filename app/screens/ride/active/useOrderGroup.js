import { useState } from 'react';

import { useActiveOrders, useOrders } from '../../../services/orders.service';

/** The given orders and the other cars of their group, which stay listed after they finish. */
export default function useOrderGroup(orderIds) {
  const [ids, setIds] = useState(orderIds);
  const cars = useOrders(ids);
  const groupId = cars[0]?.groupId;
  const joined = useActiveOrders().orders.filter(
    (order) => groupId && order.groupId === groupId && !ids.includes(order.id),
  );
  if (joined.length > 0) setIds([...ids, ...joined.map(({ id }) => id)]);
  return [...cars].sort((a, b) => a.carIndex - b.carIndex);
}
