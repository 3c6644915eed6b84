export { suggestSpots } from './suggestSpots.js';
