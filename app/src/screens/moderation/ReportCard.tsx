import type { Report } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAge } from '@/components/dates';
import { Byline } from '@/components/post/Byline';
import { Spoiler } from '@/components/post/Spoiler';
import { capitalised, describeWork, dotted } from '@/components/words';
import { judgeReport } from '@/data/writes/moderation';
import { showToast } from '@/device/toast';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

function Reported({ report: { targetId, content } }: { report: Report }): ReactNode {
  if (!content) return <Text tone="muted">It has been deleted or made private.</Text>;
  const { maker, work, title, text, spoiler } = content;
  return (
    <>
      {maker && <Byline author={maker} />}
      {work && (
        <Tappable href={`/works/${work.id}`}>
          <Text variant="heading">{work.title}</Text>
          <Text variant="small" tone="muted">
            {describeWork(work)}
          </Text>
        </Tappable>
      )}
      {title && !work ? <Text variant="heading">{title}</Text> : null}
      {text ? (
        <Spoiler post={{ id: targetId, spoiler }}>
          <Text selectable>{text}</Text>
        </Spoiler>
      ) : null}
    </>
  );
}

export function ReportCard({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const { id, targetType, targetId, reporter, reason, state, createdAt } = report;
  const undo = (): Promise<unknown> => judgeReport(id, 'undo');

  async function judge(verdict: 'hide' | 'dismiss'): Promise<void> {
    if ((await judgeReport(id, verdict)).ok)
      showToast(verdict === 'hide' ? 'It is now hidden' : 'Report dismissed', {
        label: 'Undo',
        onPress: undo,
      });
  }

  return (
    <View role="article" style={styles.card}>
      <View>
        <Text variant="small" tone="muted">
          {dotted(
            `${capitalised(targetType)} reported by ${reporter ? `@${reporter.handle}` : 'a former member'}`,
            formatAge(createdAt),
          )}
        </Text>
        <Text bold>{reason}</Text>
      </View>
      <View style={styles.content}>
        <Reported report={report} />
      </View>
      <View style={layout.buttons}>
        {state !== 'open' && (
          <Button
            label={state === 'hidden' ? 'Undo Hide' : 'Reopen'}
            kind="quiet"
            needsNetwork
            onPress={undo}
          />
        )}
        {state === 'open' && report.content && (
          <Button label="Hide" needsNetwork onPress={() => judge('hide')} />
        )}
        {state === 'open' && (
          <Button label="Dismiss" kind="quiet" needsNetwork onPress={() => judge('dismiss')} />
        )}
        {targetType === 'work' && (
          <Button label="Correct" kind="quiet" href={`/works/${targetId}/correct`} />
        )}
        {targetType === 'work' && (
          <Button label="Merge" kind="quiet" href={`/moderation/merge?duplicateId=${targetId}`} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.m, padding: space.l, borderBottomWidth: 1, borderColor: colors.line },
  content: {
    gap: space.xs,
    padding: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
