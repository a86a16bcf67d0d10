import type { ImportTitle, Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeWork } from '@/components/words';
import { WorkRow } from '@/components/work/WorkRow';
import { pickWork } from '@/data/writes/imports';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { CheckIcon, PlusIcon } from '@/ui/icons';
import { MediaRow, type MediaRowOptions } from '@/ui/MediaRow';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

const describeTitle = ({ type, year, creator }: ImportTitle): string =>
  describeWork({ type, releaseYear: year, creator });

export function SettledTitle({ title }: { title: ImportTitle }): ReactNode {
  if (!title.work) return <MediaRow title={title.title} detail={describeTitle(title)} />;
  return (
    <WorkRow work={title.work}>
      {title.title !== title.work.title && (
        <Text variant="small" tone="muted">
          In your file: {title.title}
        </Text>
      )}
    </WorkRow>
  );
}

export function UnsureTitle({
  importId,
  title,
}: {
  importId: string;
  title: ImportTitle;
}): ReactNode {
  function choice(work: Work | null): MediaRowOptions {
    const chosen = title.work?.id === work?.id;
    return {
      role: 'radio',
      'aria-checked': chosen,
      onPress: () => pickWork(importId, title, work),
      trailing: chosen && <Icon glyph={CheckIcon} tone="accent" />,
    };
  }
  return (
    <View>
      <MediaRow
        title={`Which is “${title.title}”?`}
        titleVariant="label"
        detail={describeTitle(title)}
      />
      <View role="radiogroup" aria-label={title.title}>
        {title.candidates.map((work) => (
          <WorkRow key={work.id} work={work} {...choice(work)} />
        ))}
        <Row label="None of these: add it as new" icon={PlusIcon} {...choice(null)} />
      </View>
      <Divider />
    </View>
  );
}
