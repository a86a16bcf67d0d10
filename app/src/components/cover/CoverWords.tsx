import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { TITLE_FONT } from '@/ui/tokens';
import type { CoverSubject } from './palette';

const LEAST_WIDTH_FOR_CREATOR = 100;

/** As a share of the cover's width: as large as lets the title fit, with no word broken. */
function titleSize(title: string, lines: number): number {
  const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  return Math.max(0.09, Math.min(0.135, 1.25 / longestWord, (1.15 * lines) / title.length));
}

export function CoverWords({
  work: { type, title, creator },
  width,
  color,
}: {
  work: CoverSubject;
  width: number;
  color: TextStyle;
}): ReactNode {
  const lines = { film: 3, series: 3, music: 2, book: 4 }[type];
  // In half points, since each size is another font to prepare.
  const fontSize = Math.floor(2 * width * titleSize(title, lines)) / 2;
  const align = type === 'book' && styles.centred;
  return (
    <View style={[styles.words, styles[type], { padding: width * 0.08, gap: width * 0.03 }]}>
      <Text
        allowFontScaling={false}
        numberOfLines={lines}
        style={[styles.title, align, color, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {title}
      </Text>
      {creator && type !== 'music' && width >= LEAST_WIDTH_FOR_CREATOR && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.creator, align, color, { fontSize: width * 0.065 }]}
        >
          {creator}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { position: 'absolute', left: 0, right: 0 },
  film: { bottom: 0 },
  series: { bottom: 0 },
  music: { top: 0 },
  book: { top: '5%', left: '6%' },
  centred: { textAlign: 'center' },
  title: { fontFamily: TITLE_FONT },
  creator: { fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
});
