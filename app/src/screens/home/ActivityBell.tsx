import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { refresh } from '@/data/cache';
import { useReply } from '@/data/queries';
import { IconButton } from '@/ui/IconButton';
import { BellIcon } from '@/ui/icons';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

export function ActivityBell(): ReactNode {
  const styles = useStyles();
  const unread = useReply('GET /activity/unread', {}, { pollMs: () => 60_000 }).data?.unread;
  useEffect(() => {
    if (unread) void refresh(['GET /activity']);
  }, [unread]);
  return (
    <View>
      <IconButton
        label={unread ? 'Activity, unread' : 'Activity'}
        glyph={BellIcon}
        href="/activity"
      />
      {unread && <View style={styles.mark} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
