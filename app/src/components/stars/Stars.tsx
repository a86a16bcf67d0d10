import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { describeRating } from '../words';

// Each starts from the tip of a star 24 wide.
const LEFT_HALF = 'l-3.5 7.1-7.9 1.2 5.7 5.5-1.4 7.9 7.1-3.7';
const RIGHT_HALF = 'l7.1 3.7-1.4-7.9 5.7-5.5-7.9-1.2';

const starsPath = (rating: number, step: number): string =>
  Array.from(
    { length: Math.ceil(rating) },
    (_, star) => `M${(star + 0.5) * step} 0.6${LEFT_HALF}${rating - star >= 1 ? RIGHT_HALF : ''}Z`,
  ).join('');

interface Props {
  rating: number;
  size?: number;
  /** The width that each star has to itself. */
  pitch?: number;
}

export const Stars = memo(function Stars({
  rating,
  size = 14,
  pitch = size * 1.1,
}: Props): ReactNode {
  const colors = useColors();
  const step = (24 * pitch) / size;
  return (
    <View accessible role="img" aria-label={describeRating(rating)}>
      <Svg width={5 * pitch} height={size} viewBox={`0 0 ${5 * step} 24`}>
        <Path d={starsPath(5, step)} fill={colors.off} />
        <Path d={starsPath(rating, step)} fill={colors.accent} />
      </Svg>
    </View>
  );
});
