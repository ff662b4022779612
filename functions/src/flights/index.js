import { logger } from 'firebase-functions/v2';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { runFlightStatusRefresh } from './runFlightStatusRefresh.js';

export { runFlightStatusRefresh };

export function createFlightFunctions(context) {
  const options = {
    schedule: 'every 10 minutes',
    secrets: context.config.secretNames.flightSource,
    memory: '512MiB',
    timeoutSeconds: 540,
  };
  return {
    refreshFlightStatus: onSchedule(options, async () => {
      logger.info('Refreshed flight statuses', await runFlightStatusRefresh(context));
    }),
  };
}
