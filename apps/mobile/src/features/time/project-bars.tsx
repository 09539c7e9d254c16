import type { ProjectTime } from '@focus/client';
import { BarChart, type BarSeriesOption } from 'echarts/charts';
import { GridSimpleComponent, type GridComponentOption } from 'echarts/components';
import { init, use as register, type ComposeOption } from 'echarts/core';
import { useEffect, useRef } from 'react';

import { useScheme } from '../../ui/use-scheme';
import { projectColorIn, type Scheme } from '../../ui/tokens';
import { ChartSurface, SVGRenderer } from './chart-surface';

register([SVGRenderer, BarChart, GridSimpleComponent]);

export interface ProjectBarsProps {
  projects: ProjectTime[];
  width: number;
  rowHeight: number;
}

export function ProjectBars({ projects, width, rowHeight }: ProjectBarsProps) {
  const scheme = useScheme();
  const surface = useRef<HTMLElement>(null);

  useEffect(() => {
    const height = rowHeight * projects.length;
    const chart = init(surface.current, null, { renderer: 'svg', width, height });

    chart.setOption(barsOf(projects, scheme));
    return () => chart.dispose();
  }, [projects, scheme, width, rowHeight]);

  return <ChartSurface ref={surface} />;
}

function barsOf(
  projects: ProjectTime[],
  scheme: Scheme,
): ComposeOption<BarSeriesOption | GridComponentOption> {
  return {
    animation: false,
    grid: { top: 0, right: 0, bottom: 0, left: 0 },
    xAxis: { type: 'value', show: false, max: 'dataMax' },
    yAxis: { type: 'category', show: false, inverse: true },
    series: {
      type: 'bar',
      silent: true,
      barWidth: 16,
      barMinHeight: 4,
      data: projects.map(({ totalSec, color }) => ({
        value: totalSec,
        itemStyle: { color: projectColorIn(scheme, color), borderRadius: 4 },
      })),
    },
  };
}
