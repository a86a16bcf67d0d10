import type { Reply } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CoverStrip } from '@/components/cover/CoverStrip';
import { counted, MATCH_LABELS } from '@/components/words';
import { Icon } from '@/ui/Icon';
import { ChevronRightIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

export function MatchCard({
  href,
  match,
}: {
  href: string;
  match: Reply<'GET /users/:handle/match'> | undefined;
}): ReactNode {
  return (
    <Tappable href={href} style={[layout.tightRow, useStyles().card]}>
      <View style={layout.fill}>
        <Text variant="heading" tone={match?.band ? 'accent' : 'ink'}>
          {match?.band ? MATCH_LABELS[match.band] : 'Taste match'}
        </Text>
        <Text variant="small" tone="muted">
          {match ? `${counted(match.sharedCount, 'work')} in common` : ' '}
        </Text>
      </View>
      <CoverStrip works={match?.bothLove ?? []} places={match?.bothLove.length ?? 0} width={26} />
      <Icon glyph={ChevronRightIcon} size={18} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginVertical: space.xs,
    padding: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
