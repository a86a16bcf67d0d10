import { ERASURE_DELAY_DAYS } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { ABOUT_LINKS } from '@/components/about-links';
import { askToSignOut, DRAFTS_WARNING } from '@/components/sign-out';
import { hasDrafts } from '@/data/drafts';
import { useMe } from '@/data/me';
import { requestDeletion, signOutEverywhere } from '@/data/writes/account';
import {
  BanIcon,
  LogOutIcon,
  MailIcon,
  ScrollTextIcon,
  ShieldIcon,
  TrashIcon,
  UploadIcon,
  UserIcon,
} from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { SectionTitle } from '@/ui/SectionTitle';
import { confirm } from '@/ui/sheets/confirm';
import { DownloadRow } from './DownloadRow';

const DELETION = {
  detail: `Everything you made is hidden now, and erased for good after ${ERASURE_DELAY_DAYS} days. You will be signed out everywhere. To change your mind, sign in before then.`,
  onConfirm: requestDeletion,
};

const askToSignOutEverywhere = (): void =>
  confirm({
    title: 'Sign out everywhere?',
    detail: `Every phone and browser will need a new code, this one too. ${hasDrafts() ? DRAFTS_WARNING : ''}`,
    verb: 'Sign out everywhere',
    onConfirm: signOutEverywhere,
  });

export function SettingsScreen(): ReactNode {
  const me = useMe();
  return (
    <Screen title="Settings">
      <Scroller>
        <Row
          label="Edit profile"
          detail={`@${me.handle}`}
          icon={UserIcon}
          href="/settings/profile"
        />
        <Row label="Change e-mail" detail={me.email} icon={MailIcon} href="/settings/email" />
        <Row label="Blocked users" icon={BanIcon} href="/settings/blocked" />
        {me.role === 'moderator' && <Row label="Moderation" icon={ShieldIcon} href="/moderation" />}
        <Row label="Sign out" icon={LogOutIcon} onPress={askToSignOut} />
        <Row label="Sign out everywhere" icon={LogOutIcon} onPress={askToSignOutEverywhere} />

        <SectionTitle>Your data</SectionTitle>
        <Row
          label="Import your history"
          detail="Letterboxd, Goodreads, IMDb and others"
          icon={UploadIcon}
          href="/imports"
        />
        <DownloadRow />
        <Row
          label="Request data deletion"
          icon={TrashIcon}
          danger
          onPress={() =>
            confirm({ ...DELETION, title: 'Request data deletion?', verb: 'Request deletion' })
          }
        />
        <Row
          label="Delete account"
          icon={TrashIcon}
          danger
          onPress={() =>
            confirm({
              ...DELETION,
              title: 'Delete your account?',
              verb: 'Delete account',
              typed: me.handle,
            })
          }
        />

        <SectionTitle>About</SectionTitle>
        {ABOUT_LINKS.map((link) => (
          <Row key={link.href} icon={ScrollTextIcon} {...link} />
        ))}
      </Scroller>
    </Screen>
  );
}
