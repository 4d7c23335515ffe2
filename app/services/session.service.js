import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { CODE_RESEND_S } from '../../rules/limits.js';
import { randomId } from '../platform/randomId';
import { keepTokens, useSessionStore } from '../stores/session.store';
import { http, withRequestKey } from './http';
import { clearLocalData, endSession } from './localData';
import { queryClient } from './queryCache';

async function requestCode(phone) {
  const { resendInS } = await http.post('/v1/auth/code', { phone }).catch((error) => {
    // A code went out moments ago, before a lost reply or a restart, and it is still good.
    if (error.retryAfterS <= CODE_RESEND_S) return { resendInS: error.retryAfterS };
    throw error;
  });
  return { resendAt: Date.now() + resendInS * 1000 };
}

export const useRequestCode = () => useMutation({ mutationFn: requestCode });

export function useSignIn() {
  // With the same key a code works again, in case the reply to it was lost.
  const [key] = useState(randomId);
  return useMutation({
    async mutationFn(credentials) {
      const { user, ...tokens } = await http.post(
        '/v1/auth/verify',
        credentials,
        withRequestKey(key),
      );
      // The last rider's data may be left over if their secure store became unreadable.
      await clearLocalData();
      queryClient.setQueryData(['rider'], user);
      await keepTokens(tokens);
    },
  });
}

export const useSignOut = () =>
  useMutation({
    async mutationFn() {
      const { refreshToken } = useSessionStore.getState().tokens;
      // The phone forgets the rider at once, whether or not the server can be reached.
      http.post('/v1/auth/sign-out', { refreshToken }).catch(() => {});
      await endSession();
    },
  });
