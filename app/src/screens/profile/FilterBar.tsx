import { LIMITS, type RecordFilter } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted, TYPE_LABELS } from '@/components/words';
import { optionsOf, type Option } from '@/ui/choice';
import { layout } from '@/ui/layout';
import { SearchField } from '@/ui/SearchField';
import { SheetChoice } from '@/ui/SheetChoice';
import { space } from '@/ui/tokens';

export type Filters = Pick<RecordFilter, 'q' | 'type' | 'rating' | 'sort'>;

const TYPES: Option<Filters['type']>[] = [
  { value: undefined, label: 'All types' },
  ...optionsOf(TYPE_LABELS),
];

const RATINGS: Option<Filters['rating']>[] = [
  { value: undefined, label: 'Any rating' },
  ...Array.from({ length: 10 }, (_, step) => 5 - step / 2).map((value) => ({
    value,
    label: counted(value, 'star'),
  })),
];

const SORTS: Option<Filters['sort']>[] = [
  { value: undefined, label: 'Newest' },
  ...optionsOf({ oldest: 'Oldest', highest: 'Highest rated', lowest: 'Lowest rated' }),
];

export function FilterBar({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (change: Filters) => void;
}): ReactNode {
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search these records"
        defaultValue={filters.q}
        onSearch={(q) => onChange({ q: q || undefined })}
        maxLength={LIMITS.searchQuery}
      />
      <View style={layout.wrap}>
        <SheetChoice
          label="Type"
          options={TYPES}
          value={filters.type}
          onChange={(type) => onChange({ type })}
        />
        <SheetChoice
          label="Rating"
          options={RATINGS}
          value={filters.rating}
          onChange={(rating) => onChange({ rating })}
        />
        <SheetChoice
          label="Sort"
          options={SORTS}
          value={filters.sort}
          onChange={(sort) => onChange({ sort })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingHorizontal: space.l, paddingTop: space.m },
});
