import type { Palette } from '@aside/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICONS, type IconName } from './icons';
import { useTheme } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
  /** A colour from outside the palette, such as the one that a tab bar hands over. */
  tint?: string;
}

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'text', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICONS[name]}
          fill="none"
          stroke={tint ?? colors[color]}
          strokeWidth={size < 20 ? 2.1 : 1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
