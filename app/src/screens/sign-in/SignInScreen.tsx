import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ABOUT_LINKS } from '@/components/about-links';
import { EmailCodeForms } from '@/components/forms/EmailCodeForms';
import { requestSignInCode, signIn } from '@/data/writes/account';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Shelf } from './Shelf';

export function SignInScreen(): ReactNode {
  return (
    <Screen kind="gate" title="Sign in" untitled>
      <Scroller padded>
        <View style={styles.page}>
          <Shelf />
          <View style={layout.stack}>
            <Text variant="display" style={styles.name}>
              Taste Archive
            </Text>
            <Text variant="prose" tone="muted">
              Keep a record of what you watch, hear and read, and follow the people whose taste you
              trust.
            </Text>
          </View>
          <EmailCodeForms
            emailLabel="E-mail address"
            verb="Sign in"
            requestCode={requestSignInCode}
            answerCode={signIn}
          />
          <Text variant="small" tone="muted">
            New here? The same code starts your account. By continuing you accept the community
            rules.
          </Text>
        </View>
        <View style={[layout.wrap, styles.links]}>
          {ABOUT_LINKS.map(({ href, label }) => (
            <Tappable key={href} href={href}>
              <Text variant="small" tone="muted" style={styles.link}>
                {label}
              </Text>
            </Tappable>
          ))}
        </View>
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: space.xl,
    width: '100%',
    maxWidth: 400,
  },
  name: { fontSize: 38, lineHeight: 44 },
  links: { justifyContent: 'center', columnGap: space.xl },
  link: { textDecorationLine: 'underline' },
});
