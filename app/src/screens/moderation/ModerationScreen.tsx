import type { DeletionRequest, Report } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/components/dates';
import { UserAvatar } from '@/components/person/Avatar';
import { dotted } from '@/components/words';
import { usePages } from '@/data/queries';
import { Chip } from '@/ui/Chip';
import { ChipChoice } from '@/ui/ChipChoice';
import { MergeIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { MediaRow } from '@/ui/MediaRow';
import { Notice } from '@/ui/Notice';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { Text } from '@/ui/Text';
import { useParamChoice } from '@/ui/use-param-choice';
import { ReportCard } from './ReportCard';

const REPORT_ROWS: RowKind<Report> = {
  shape: 'card',
  keyOf: ({ id }) => id,
  render: (report) => <ReportCard key={report.id} report={report} />,
};

const DELETION_ROWS: RowKind<DeletionRequest> = {
  shape: 'round',
  keyOf: ({ user }) => user.id,
  render: ({ user, status, eraseAt }) => (
    <MediaRow
      picture={<UserAvatar user={user} size={44} />}
      title={user.displayName || 'A member without a name'}
      titleVariant="label"
      detail={dotted(user.handle && `@${user.handle}`, status)}
    >
      <Text variant="small" tone="muted">
        {status === 'deleted' ? 'Erased' : 'To be erased'} on {formatDay(eraseAt)}
      </Text>
    </MediaRow>
  ),
};

function Reports(): ReactNode {
  const state = useParamChoice('show', { open: 'Open', hidden: 'Hidden', dismissed: 'Dismissed' });
  const reports = usePages(
    'GET /moderation/reports',
    { query: { state: state.value } },
    { fleeting: true },
  );
  return (
    <>
      <View style={layout.chipBar}>
        <ChipChoice label="State" {...state} />
      </View>
      <PagedList
        key={state.value}
        query={reports}
        rows={REPORT_ROWS}
        empty={
          <Notice
            title={`No ${state.value} reports`}
            action={{ label: 'Look again', kind: 'quiet', onPress: reports.refresh }}
          />
        }
      />
    </>
  );
}

function Deletions(): ReactNode {
  const requests = usePages('GET /moderation/deletions', {}, { fleeting: true });
  return (
    <PagedList
      query={requests}
      rows={DELETION_ROWS}
      empty={
        <Notice
          title="Nobody has asked for deletion"
          action={{ label: 'Look again', kind: 'quiet', onPress: requests.refresh }}
        />
      }
    />
  );
}

export function ModerationScreen(): ReactNode {
  const tab = useParamChoice('tab', { reports: 'Reports', deletions: 'Deletion requests' });
  return (
    <Screen
      title="Moderation"
      actions={
        <Chip label="Merge works" icon={MergeIcon} href="/moderation/merge" style={layout.gutter} />
      }
    >
      <Segments label="Queues" {...tab} />
      {tab.value === 'reports' ? <Reports /> : <Deletions />}
    </Screen>
  );
}
