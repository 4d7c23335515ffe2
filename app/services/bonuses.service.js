import { useInfiniteQuery } from '@tanstack/react-query';

import { pagedQuery } from './paging';

const wholeLedger = ({ pages }) => ({
  ...pages[0],
  entries: pages.flatMap((page) => page.entries),
});

export const useBonuses = () =>
  useInfiniteQuery({ ...pagedQuery(['bonuses'], '/v1/bonuses'), select: wholeLedger });
