import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

/** Ionicons has no motorcycle, so this one is drawn to match its filled style. */
export function MotorcycleIcon({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={4.4} cy={16} r={3.4} />
      <Circle cx={19.6} cy={16} r={3.4} />
      <Path d="M19.6 16 15.8 5.5H13M4.4 16h5.5" />
      <Path d="M2.5 9.5h5.5l1.5.5 2.5-1.5h4l-3.5 7H10L8 11Z" fill={color} />
    </Svg>
  );
}
