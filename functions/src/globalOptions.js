import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

const region = defineString('DEPLOY_REGION', {
  description: 'Region of every function. The app is built with the same value.',
});

// The loaded code alone takes nearly half of the default 256 MiB, and requests share an instance.
// `maxInstances` bounds the bill under a flood: each function serves up to 800 requests at once.
setGlobalOptions({ region, memory: '512MiB', maxInstances: 10 });
