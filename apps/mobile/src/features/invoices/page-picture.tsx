import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { palettes } from '../../ui/tokens';

/** Paper is white in the dark scheme too. */
const { surface, background, divider, text } = palettes.light;

const BOLD_LINES = 'M27 15h24 M90 15h20 M84 38h26 M86 122h24';
const FAINT_LINES = `M10 34h22 M10 39h16 M10 44h20 M44 34h22 M44 39h18 M44 44h20
  M10 70h40 M96 70h14 M10 82h46 M96 82h14 M10 94h32 M96 94h14 M70 108h14 M94 108h16`;

/** A sketch of the invoice's first page. */
export function PagePicture() {
  return (
    <View aria-hidden style={styles.page}>
      <Svg width="100%" height="100%" viewBox="0 0 120 170">
        <Rect x={0.5} y={0.5} width={119} height={169} rx={6} fill={surface} stroke={divider} />
        <Rect x={10} y={10} width={11} height={11} rx={3} fill={text} />
        <Path d={BOLD_LINES} stroke={text} strokeWidth={3.5} strokeLinecap="round" />
        <Path d={FAINT_LINES} stroke={divider} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M10 60h100 M70 115h40" stroke={text} strokeWidth={0.5} />
        <Rect x={10} y={136} width={100} height={24} rx={3} fill={background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ page: { width: '38%', maxWidth: 130, aspectRatio: 120 / 170 } });
