import { closeAdminApps } from '../closeAdminApps.js';

afterAll(closeAdminApps);
