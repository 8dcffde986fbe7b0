import { integrationEndpoints } from '@/contract/integrations';
import { defineRoute, type Route } from '../../http/route';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { countUnreadAlerts, listAlerts, markAlertsRead } from './feed.service';
import { listIntegrations } from './integration-access';
import {
  createIntegration,
  revokeIntegration,
  testIntegration,
  updateIntegration,
} from './integrations.service';
import { readSlackPayload } from './webhook/payload-reader';
import { authorizeWebhook, postWebhookMessage } from './webhook/webhook.service';

/** A scan sends outbound requests and can start a child process. */
const scanLimit = defineRateLimit({
  name: 'scans-per-member',
  maxCount: 30,
  windowSeconds: 60,
  store: 'memory',
  isScaled: true,
});

export const integrationRoutes: Route[] = [
  defineRoute(integrationEndpoints.listIntegrations, async ({ context, actor }) => ({
    integrations: await listIntegrations(context, actor),
  })),
  defineRoute(integrationEndpoints.createIntegration, async ({ context, actor, body }) => {
    await scanLimit.consumePoint(context, actor.memberId);
    const integration = await createIntegration(context, actor, body);
    return { integration, webhookUrl: integration.webhookUrl ?? undefined };
  }),
  defineRoute(integrationEndpoints.updateIntegration, async ({ context, actor, params, body }) => {
    await scanLimit.consumePoint(context, actor.memberId);
    return { integration: await updateIntegration(context, actor, params.id, body) };
  }),
  defineRoute(integrationEndpoints.testIntegration, async ({ context, actor, params }) => {
    await scanLimit.consumePoint(context, actor.memberId);
    return { integration: await testIntegration(context, actor, params.id) };
  }),
  defineRoute(integrationEndpoints.revokeIntegration, async ({ context, actor, params }) => ({
    integration: await revokeIntegration(context, actor, params.id),
  })),
  defineRoute(integrationEndpoints.listAlerts, ({ context, actor, query }) =>
    listAlerts(context.db, actor.memberId, query.before),
  ),
  defineRoute(integrationEndpoints.countUnreadAlerts, async ({ context, actor }) => ({
    unreadCount: await countUnreadAlerts(context.db, actor.memberId),
  })),
  defineRoute(integrationEndpoints.markAlertsRead, async ({ context, actor, body }) => {
    await markAlertsRead(context, actor.memberId, body.messageId);
    return {};
  }),
  defineRoute(integrationEndpoints.receiveWebhook, async ({ context, params, request, response }) => {
    const integrationId = await authorizeWebhook(context, params.token);
    await postWebhookMessage(context, integrationId, await readSlackPayload(request, response));
    response.type('text').send('ok');
  }),
];
