import { workerData } from 'piscina';
import { openRoutes } from './openRoutes.js';

export default openRoutes(workerData.routes, workerData.outline).route;
