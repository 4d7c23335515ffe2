import { useMutation } from '@tanstack/react-query';

import { keepTokens, useSessionStore } from '../stores/session.store';
import { http } from './http';
import { clearLocalData, endSession } from './localData';
import { queryClient } from './queryCache';

export const useRequestCode = () =>
  useMutation({ mutationFn: (phone) => http.post('/v1/auth/code', { phone }) });

export const useSignIn = () =>
  useMutation({
    async mutationFn(credentials) {
      const { user, ...tokens } = await http.post('/v1/auth/verify', credentials);
      // The last rider's data may be left over if their secure store became unreadable.
      await clearLocalData();
      queryClient.setQueryData(['rider'], user);
      await keepTokens(tokens);
    },
  });

export const useSignOut = () =>
  useMutation({
    async mutationFn() {
      const { refreshToken } = useSessionStore.getState().tokens;
      // The phone forgets the rider at once, whether or not the server can be reached.
      http.post('/v1/auth/sign-out', { refreshToken }).catch(() => {});
      await endSession();
    },
  });
