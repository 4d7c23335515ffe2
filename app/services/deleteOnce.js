import { http } from './http';

/** What is gone already, after a lost reply or on another phone, counts as deleted. */
export const deleteOnce = (path) =>
  http.delete(path).catch((error) => {
    if (error.status !== 404) throw error;
  });
