import type { Palette } from '@aside/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme';

interface SpinnerProps {
  label: string;
  color?: keyof Palette;
}

export function Spinner({ label, color = 'accent' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={useTheme().colors[color]} />;
}
