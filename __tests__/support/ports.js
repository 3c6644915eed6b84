import { TEST_BASE_PORT } from '../../dev/config.js';
import { readPorts } from '../../dev/server/environment.js';

export const ports = readPorts(TEST_BASE_PORT);
