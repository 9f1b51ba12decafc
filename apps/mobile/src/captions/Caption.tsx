import type { CaptionPosition } from '@aside/contract';
import { textDirection } from '@aside/contract/markdown';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import type { Size } from '../device/capture/types';
import { ON_COLOR, Span } from '../ui';
import {
  fittedType,
  largestType,
  LINE_HEIGHT,
  marginOf,
  outlineOffsets,
  splitAtEmoji,
} from './lettering';

interface CaptionProps {
  words: string;
  position: CaptionPosition;
  picture: Size;
}

/** White lettering with a dark outline, which reads on any picture. */
export function Caption({ words, position, picture }: CaptionProps): ReactElement {
  const [heightAtLargest, setHeightAtLargest] = useState(0);
  const fontSize = fittedType(picture, heightAtLargest);
  const margin = marginOf(picture);

  const type = (size: number): TextStyle => ({
    fontSize: size,
    lineHeight: size * LINE_HEIGHT,
    fontWeight: '800',
    textAlign: 'center',
    writingDirection: textDirection(words),
  });
  // Emoji keep their own colours, so their copies would smear them.
  const outlineWords = splitAtEmoji(words).map((run, n) =>
    n % 2 === 0 ? (
      run
    ) : (
      <Span key={n} style={styles.unseen}>
        {run}
      </Span>
    )
  );

  return (
    <View style={[styles.block, { left: margin, right: margin, [position]: margin }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Span
          fixedSize
          onLayout={event => setHeightAtLargest(event.nativeEvent.layout.height)}
          style={[styles.copy, styles.probe, type(largestType(picture))]}
        >
          {words}
        </Span>
        {outlineOffsets(fontSize).map(({ x, y }, n) => (
          <Span
            key={n}
            fixedSize
            style={[styles.copy, styles.outline, type(fontSize), { left: x, top: y }]}
          >
            {outlineWords}
          </Span>
        ))}
      </View>
      <Span fixedSize style={[styles.face, type(fontSize)]}>
        {words}
      </Span>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  copy: { position: 'absolute', width: '100%' },
  probe: { opacity: 0 },
  outline: { color: 'black' },
  unseen: { color: 'transparent' },
  face: { color: ON_COLOR },
});
