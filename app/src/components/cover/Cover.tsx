import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { pictureUrl } from '@/data/client';
import { radius } from '@/ui/tokens';
import { CoverWords } from './CoverWords';
import { MOTIFS } from './motifs';
import { coverSeed, paletteFor, pickFor, type CoverSubject } from './palette';

const LEAST_WIDTH_FOR_WORDS = 70;

/** The drawing lies under any real artwork, so it shows while that loads or when it fails. */
export const Cover = memo(function Cover({
  work,
  width,
}: {
  work: CoverSubject;
  width: number;
}): ReactNode {
  const palette = paletteFor(coverSeed(work));
  const { solid, faint, grooves } = pickFor(`motif of ${coverSeed(work)}`, MOTIFS[work.type]);
  const tallness = work.type === 'music' ? 1 : 1.5;
  const size = { width, height: width * tallness };
  return (
    <View aria-hidden style={[styles.cover, palette.styles.ground, size]}>
      <Svg {...size} viewBox={`0 0 100 ${100 * tallness}`}>
        <Path d={solid} fill={palette.motif} fillRule="evenodd" />
        {grooves ? (
          <Path
            d={grooves}
            fill="none"
            stroke={palette.ground}
            strokeWidth={0.6}
            strokeOpacity={0.6}
          />
        ) : (
          faint && <Path d={faint} fill={palette.motif} fillOpacity={0.45} />
        )}
      </Svg>
      {width >= LEAST_WIDTH_FOR_WORDS && (
        <CoverWords work={work} width={width} color={palette.styles.text} />
      )}
      {work.artworkUrl && (
        <Image
          source={pictureUrl(work.artworkUrl)}
          recyclingKey={work.artworkUrl}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ cover: { overflow: 'hidden', borderRadius: radius.cover } });
