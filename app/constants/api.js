import { Platform } from 'react-native';

// The web app is served by the API's own server; a phone build is told where that is.
export const API_URL =
  Platform.OS === 'web'
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080').replace(/\/+$/, '');

export const LIVE_URL = `${API_URL.replace(/^http/, 'ws')}/v1/live`;

export const REQUEST_TIMEOUT_MS = 10_000;
