import { create } from 'zustand';

/** `isAllowed` is null until the rider has been asked about notifications. */
export const useAlertsStore = create(() => ({ isAllowed: null }));
