import { YearInQuery } from '@taste-archive/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '@/data/me';
import { useReply } from '@/data/queries';
import { Awaiting } from '@/ui/Awaiting';
import { ChartColumnIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { SheetChoice } from '@/ui/SheetChoice';
import { TasteCharts } from './TasteCharts';

export function TasteScreen(): ReactNode {
  const { handle, ...params } = useLocalSearchParams<{ handle: string; year?: string }>();
  const own = useMe().handle === handle;
  const year = YearInQuery.safeParse(params.year).data;
  const query = useReply(
    'GET /users/:handle/taste',
    { params: { handle }, query: { year } },
    { steady: true },
  );
  const taste = query.data;

  const periods = [
    { value: undefined, label: 'All time' },
    ...(taste?.years ?? []).map((value) => ({ value, label: String(value) })),
  ];
  const period = (
    <View style={layout.gutter}>
      <SheetChoice
        label="Period"
        options={periods}
        value={year}
        onChange={(chosen) => router.setParams({ year: chosen })}
      />
    </View>
  );
  const recordsHref = (filter: Record<string, string | number>): string => {
    const entries = Object.entries({ ...filter, ...(year && { year }) }).map(([name, value]) => [
      name,
      String(value),
    ]);
    return `/users/${handle}/records?${new URLSearchParams(entries).toString()}`;
  };
  const next = own
    ? { label: 'Write a post', href: '/upload' }
    : { label: 'Open their profile', href: `/users/${handle}` };
  return (
    <Screen title={own ? 'Your taste' : `Taste · @${handle}`} actions={period}>
      <Scroller>
        {!taste && <Awaiting query={query} shape="card" />}
        {taste &&
          (Object.values(taste.types).some(Boolean) ? (
            <TasteCharts taste={taste} recordsHref={recordsHref} />
          ) : (
            <Notice
              icon={ChartColumnIcon}
              title="No records to draw yet"
              detail="Posts become charts of ratings, months, genres and artists."
              action={next}
            />
          ))}
      </Scroller>
    </Screen>
  );
}
