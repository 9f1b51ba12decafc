import type { ReactElement } from 'react';
import { IconButton } from '../ui';
import { isOn } from './location-state';
import { useLocation } from './use-location';

export function LocationToggle(): ReactElement {
  const { status, switchOn, switchOff } = useLocation();
  const on = isOn(status);
  return (
    <IconButton
      role="switch"
      label="Use my location"
      aria-checked={on}
      icon="location"
      variant={on ? 'tinted' : 'quiet'}
      onPress={on ? switchOff : () => void switchOn()}
    />
  );
}
