import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

const region = defineString('DEPLOY_REGION', {
  description: 'Region of every function. The app is built with the same value.',
});

setGlobalOptions({ region });
