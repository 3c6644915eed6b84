import { getPorts } from '../config.js';

/** The preview is served from the base port, so its own address gives every other port. */
export const ports = getPorts(Number(window.location.port));
