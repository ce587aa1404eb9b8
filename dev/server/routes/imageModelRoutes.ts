import type { Router } from 'express';
import type { FakeImageModel } from '../fakes/fakeImageModel';

export function registerImageModelRoutes(router: Router, imageModel: FakeImageModel): void {
  router.post('/image-model/failures', (_request, response) => {
    imageModel.failNextRequest();
    response.sendStatus(204);
  });
}
