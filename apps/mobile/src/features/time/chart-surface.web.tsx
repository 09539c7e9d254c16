import type { Ref } from 'react';

export { SVGRenderer } from 'echarts/renderers';

export function ChartSurface({ ref }: { ref: Ref<HTMLDivElement> }) {
  return <div ref={ref} />;
}
