import { hasDrafts } from '@/data/drafts';
import { signOut } from '@/data/writes/account';
import { confirm } from '@/ui/sheets/confirm';

export const DRAFTS_WARNING = 'Your unsent drafts on this device will be deleted.';

export function askToSignOut(): void {
  if (hasDrafts())
    confirm({ title: 'Sign out?', detail: DRAFTS_WARNING, verb: 'Sign out', onConfirm: signOut });
  else void signOut();
}
