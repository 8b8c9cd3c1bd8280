import type { ReactNode } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { PAGE_COLORS } from '../../theme/colors';

const SECTION_OFFSETS = [42, 74, 106];
const MISSING_NAME_STYLE = {
  fill: PAGE_COLORS.missingFill,
  stroke: PAGE_COLORS.missingOutline,
  strokeDasharray: '3 2',
};

/** The outline of a resume. It fills a `PageFrame`. */
export function PageSkeleton({ isNameMissing = false }: { isNameMissing?: boolean }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 141" preserveAspectRatio="xMidYMin slice">
      {isNameMissing ? (
        <Rect x={10} y={12} width={52} height={10} rx={2} {...MISSING_NAME_STYLE} />
      ) : (
        <Rect x={10} y={14} width={45} height={6} rx={1.5} fill={PAGE_COLORS.skeletonHeading} />
      )}
      <G fill={PAGE_COLORS.skeletonText}>
        <Rect x={10} y={26} width={33} height={2.4} rx={1.2} />
        <Circle cx={81} cy={20} r={9.5} />
        {SECTION_OFFSETS.map((y) => (
          <G key={y}>
            <Rect x={10} y={y} width={22} height={3} rx={1.5} fill={PAGE_COLORS.skeletonHeading} />
            <Rect x={10} y={y + 8} width={80} height={2} rx={1} />
            <Rect x={10} y={y + 13.5} width={75} height={2} rx={1} />
            <Rect x={10} y={y + 19} width={54} height={2} rx={1} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
