import Svg, { Path, Rect } from 'react-native-svg';

export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Rect width={100} height={100} rx={30} fill="#7c35e8" />
      <Path
        d="M21 44C36 37 52 33 62 37C75 42 74 58 62 65C55 69 47 70 40 70"
        stroke="#ffffff"
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path d="M70 19L74 27M80 16L84 24" stroke="#fcd479" strokeWidth={5} strokeLinecap="round" />
    </Svg>
  );
}
