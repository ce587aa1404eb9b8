import type { Router } from 'express';
import type { FakePushSender } from '../fakes/fakePushSender';

export function registerPushRoutes(router: Router, pushSender: FakePushSender): void {
  router.post('/push/:token/deliveries', (request, response) => {
    response.json(pushSender.drainMessages(request.params.token));
  });
}
