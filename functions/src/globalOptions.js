import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

const region = defineString('DEPLOY_REGION', {
  description: 'Region of every function. The app is built with the same value.',
});

// The loaded code alone takes nearly half of the default 256 MiB, and requests share an instance.
setGlobalOptions({ region, memory: '512MiB' });
