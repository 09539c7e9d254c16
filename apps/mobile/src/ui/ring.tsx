import Svg, { Circle } from 'react-native-svg';

/** An arc from the top, clockwise, over `fraction` of the circle. */
export function Ring({
  size,
  thickness,
  fraction,
  color,
  trackColor,
}: {
  size: number;
  thickness: number;
  fraction: number;
  color: string;
  trackColor: string;
}) {
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - thickness / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <Svg aria-hidden width={size} height={size} style={{ flexShrink: 0 }}>
      <Circle {...circle} stroke={trackColor} />
      {fraction > 0 && (
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}
