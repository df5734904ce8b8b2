import { z } from 'zod';
import { fetchSendingNumbers } from '../../data/router/telephony/fax.api';
import { defineRouterQuery } from './router-query';

/** The own numbers that a fax can be sent from. None means that the router cannot send. */
export const faxNumbersQuery = defineRouterQuery({
  name: 'fax-numbers',
  fetchData: fetchSendingNumbers,
  cacheSchema: z.array(z.string()),
});
