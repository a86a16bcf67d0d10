import { GENRE_GROUPS, genreLabel, LIMITS } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/ui/Chip';
import { FieldError } from '@/ui/FieldError';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface Props {
  picked: string[];
  error?: string;
  onChange: (genres: string[]) => void;
}

export function GenreField({ picked, error, onChange }: Props): ReactNode {
  const toggle = (genre: string): void =>
    onChange(
      picked.includes(genre) ? picked.filter((other) => other !== genre) : [...picked, genre],
    );
  return (
    <View style={layout.stack}>
      <View style={layout.tightStack}>
        <Text variant="heading" level={2}>
          Favourite genres
        </Text>
        <Text variant="small" tone="muted">
          Choose {LIMITS.favouriteGenresMin} or more to start your recommendations.{' '}
          {picked.length > 0 && `${picked.length} chosen.`}
        </Text>
        <FieldError message={error} />
      </View>
      {GENRE_GROUPS.map(({ title, genres }) => (
        <View key={title} role="group" aria-label={title}>
          <Text variant="small" bold>
            {title}
          </Text>
          <View style={layout.wrap}>
            {genres.map((genre) => (
              <Chip
                key={genre}
                role="checkbox"
                label={genreLabel(genre)}
                selected={picked.includes(genre)}
                onPress={() => toggle(genre)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
