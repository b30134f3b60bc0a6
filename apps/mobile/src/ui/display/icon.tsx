import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { applyOpacity, radius, usePalette, type ColorName, type IconName } from '../theme';
import { Column } from './stacks';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}

/** An icon in a tinted or filled circle whose diameter is `size`. */
export function IconBadge({
  name,
  size = 40,
  color = 'accent',
  isFilled,
}: IconProps & { isFilled?: boolean }): ReactNode {
  const palette = usePalette();
  const backgroundColor = isFilled ? palette[color] : applyOpacity(palette[color], 0.13);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.full, backgroundColor }}
    >
      <Icon name={name} size={Math.round(size * 0.56)} color={isFilled ? 'onAccent' : color} />
    </Column>
  );
}
