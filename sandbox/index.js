export { startCardProvider } from './cards/index.js';
export { TEST_CARDS } from './cards/testCards.js';
export { demoRoutes } from './demoRoutes.js';
export { DEMO_TOWN_NAME, writeDemoTown } from './demoTown/index.js';
export { startDispatch } from './dispatch/index.js';
export { openSavedState } from './savedState.js';
export { newSecret } from './signedEvents.js';
