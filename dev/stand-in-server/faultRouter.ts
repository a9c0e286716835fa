import { setTimeout as delay } from 'node:timers/promises';
import { json, Router } from 'express';
import { number, object } from 'yup';
import { ApiError } from './ApiError';

const faultsSchema = object({
  failureStatus: number().integer().min(400).max(599).nullable().default(null),
  delayMs: number().min(0).default(0),
});

/** Serves `GET` and `PUT /stand-in/faults`, and applies the faults to every other HTTP request. */
export function createFaultRouter(): Router {
  const router = Router();
  let faults = faultsSchema.cast({});

  router.get('/stand-in/faults', (_request, response) => response.json(faults));

  router.put('/stand-in/faults', json(), async (request, response) => {
    faults = await faultsSchema.validate(request.body).catch(error => {
      throw new ApiError(422, 'validationFailed', error.message);
    });
    response.json(faults);
  });

  router.use(async (_request, _response, next) => {
    const { failureStatus, delayMs } = faults;
    await delay(delayMs);
    if (failureStatus !== null) {
      throw new ApiError(
        failureStatus,
        'serviceUnavailable',
        `failureStatus is set to ${failureStatus}`,
      );
    }
    next();
  });

  return router;
}
