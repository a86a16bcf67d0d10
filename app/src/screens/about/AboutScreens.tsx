import { ERASURE_DELAY_DAYS } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReply } from '@/data/queries';
import { Awaiting } from '@/ui/Awaiting';
import { Button } from '@/ui/Button';
import { MailIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { Text } from '@/ui/Text';

const RULES = {
  'Judge works, not people':
    'Dislike anything you like. Harassment, threats and hatred of people for who they are have no place here.',
  'Post what is yours to post':
    'No spam, no impersonation, nothing illegal or sexually explicit, and nobody else’s private details.',
  'Mark spoilers': 'If your words give the story away, turn on “Contains spoilers”.',
  'Add only real works':
    'Look at the close matches first, so that everyone’s records of a work stay together.',
  'Report and block':
    'Report and Block are in the menu of every profile, and Report in that of every post, comment and list. Moderators hide what breaks these rules, and can hide a whole profile.',
};

const PRIVACY = {
  'What we keep':
    'Your e-mail address, your profile, and what you record or import. Your network address is counted for about an hour, to limit abuse. There are no advertisements and no trackers.',
  'Who sees it':
    'Only signed-in members see profiles and records. Posts marked “Only me”, private lists, unpublished imports and your e-mail address are shown to you alone. Moderators see what is reported, and never what is private.',
  'Your photo':
    'It is shrunk and saved afresh, which removes its location and other hidden details.',
  'On your device':
    'Your sign-in, drafts, recent searches and last loaded pages are kept so that the app opens offline. Signing out clears them.',
  'Taking it with you': 'Settings has “Download my data”, a file of everything you made.',
  'Deleting it': `Ask in Settings. It is hidden at once, and erased after ${ERASURE_DELAY_DAYS} days. Works that you added to the catalog stay, without your name.`,
};

function Article({
  title,
  sections,
}: {
  title: string;
  sections: Record<string, string>;
}): ReactNode {
  return (
    <Screen title={title}>
      <Scroller padded tabIndex={0}>
        {Object.entries(sections).map(([heading, words]) => (
          <View key={heading} style={layout.tightStack}>
            <Text variant="heading" level={2}>
              {heading}
            </Text>
            <Text selectable>{words}</Text>
          </View>
        ))}
      </Scroller>
    </Screen>
  );
}

export const RulesScreen = (): ReactNode => <Article title="Community rules" sections={RULES} />;

export const PrivacyScreen = (): ReactNode => <Article title="Privacy" sections={PRIVACY} />;

export function ContactScreen(): ReactNode {
  const about = useReply('GET /about', {});
  const address = about.data?.contactEmail;
  return (
    <Screen title="Contact">
      <Scroller padded>
        <Text variant="prose">
          Write to the people who run this Taste Archive about your account, your data or a
          moderator’s decision.
        </Text>
        {address ? (
          <Button label={address} icon={MailIcon} href={`mailto:${address}`} />
        ) : (
          <Awaiting query={about} shape="round" count={1} />
        )}
      </Scroller>
    </Screen>
  );
}
