import { ERASURE_DELAY_DAYS, type Input, type Me } from '@taste-archive/contract';
import dayjs from 'dayjs';
import { saveFile } from '@/device/files';
import type { PickedFile } from '@/device/pick-document';
import { showToast } from '@/device/toast';
import { queryClient, queryKey, refresh } from '../cache';
import { api, fileForm } from '../client';
import { endSession, startSession } from '../session';
import { write, type Outcome } from '../write';

type CodeAnswer = Input<'POST /auth/session'>['body'];

const SIGN_IN_UNAVAILABLE = 'Sign-in unavailable, try again';

const showMe = (me: Me): unknown => queryClient.setQueryData(queryKey('GET /me'), me);

export const requestSignInCode = (
  email: string,
  retry: () => unknown,
): Outcome<{ requestId: string }> =>
  write({
    send: () => api('POST /auth/code', { body: { email } }),
    inForm: true,
    retry: { message: SIGN_IN_UNAVAILABLE, onPress: retry },
  });

export const signIn = (body: CodeAnswer, retry: () => unknown): Outcome =>
  write({
    send: () => api('POST /auth/session', { body }),
    onDone: startSession,
    inForm: true,
    retry: { message: SIGN_IN_UNAVAILABLE, onPress: retry },
  });

/** Works offline too: the token is forgotten here, and runs out on the server by itself. */
export async function signOut(): Promise<void> {
  api('DELETE /auth/session').catch(() => {});
  await endSession('signed out');
}

export const signOutEverywhere = (): Outcome =>
  write({ send: () => api('DELETE /auth/sessions'), onDone: () => endSession('signed out') });

export const saveProfile = (body: Input<'PATCH /me'>['body']): Outcome<Me> =>
  write({
    send: () => api('PATCH /me', { body }),
    onDone: showMe,
    outdates: 'everything',
    inForm: true,
  });

export const uploadAvatar = (file: PickedFile, retry: () => unknown): Outcome<{ url: string }> =>
  write({
    send: () => api('POST /avatars', { body: fileForm(file) }),
    retry: { message: 'The photo was not uploaded', onPress: retry },
  });

export const requestEmailCode = (email: string): Outcome<{ requestId: string }> =>
  write({ send: () => api('POST /me/email/code', { body: { email } }), inForm: true });

export const changeEmail = (body: CodeAnswer): Outcome =>
  write({ send: () => api('PUT /me/email', { body }), onDone: showMe, inForm: true });

export const requestDeletion = (): Outcome =>
  write({
    send: () => api('POST /me/deletion'),
    async onDone() {
      await endSession('signed out');
      showToast(
        `Deletion is pending. To keep your account, sign in within ${ERASURE_DELAY_DAYS} days`,
      );
    },
  });

export const keepAccount = (): Outcome =>
  write({ send: () => api('DELETE /me/deletion'), onDone: () => refresh(['GET /me']) });

export const downloadData = (): Outcome =>
  write({
    send: () => api('GET /me/export'),
    onDone: (zip) =>
      saveFile(`taste-archive-${dayjs().format('YYYY-MM-DD')}.zip`, 'application/zip', zip),
  });
