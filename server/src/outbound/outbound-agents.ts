import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { definePerServer } from '../context';

/**
 * Agents for every request to an address that a user supplied. They check the resolved IP address of
 * each connection, and refuse a non-public one unless `OUTBOUND_ALLOW` lists it.
 */
export const getOutboundAgents = definePerServer(({ config }) => {
  const options = { allowIPAddressList: config.OUTBOUND_ALLOW };
  return {
    httpAgent: new RequestFilteringHttpAgent(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
  };
});
