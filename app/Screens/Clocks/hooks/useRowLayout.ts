import type { SkyLayout } from '@Domain/sky/geometry';
import { buildRowLayout, buildStackedRowLayout, type RowSizes } from '@Domain/sky/rowLayout';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type MeasureBlock = (blockName: keyof RowSizes, event: LayoutChangeEvent) => void;

interface RowMeasurement {
  /** Null until the row and all of its text blocks have been measured. */
  layout: SkyLayout | null;
  measureBlock: MeasureBlock;
}

const PHASE_WIDTH_STEP = 32;

/** Locates the text of a row, so that the sky can keep the sun, stars and clouds away from it. */
export function useRowLayout(isStacked: boolean): RowMeasurement {
  const measuredSizesRef = useRef<Partial<RowSizes>>({});
  const [sizes, setSizes] = useState<RowSizes | null>(null);

  const measureBlock = useCallback<MeasureBlock>((blockName, event) => {
    const { width: exactWidth, height } = event.nativeEvent.layout;
    const width = blockName === 'phase' ? roundUpPhaseWidth(exactWidth) : exactWidth;
    const previousSize = measuredSizesRef.current[blockName];
    // A hidden screen reports a height of 0.
    if (height === 0 || (previousSize?.width === width && previousSize.height === height)) return;

    measuredSizesRef.current[blockName] = { width, height };
    const { row, name, details, time, phase } = measuredSizesRef.current;
    if (row && name && details && time && phase) setSizes({ row, name, details, time, phase });
  }, []);

  const layout = useMemo(
    () => sizes && (isStacked ? buildStackedRowLayout(sizes) : buildRowLayout(sizes)),
    [sizes, isStacked],
  );
  return { layout, measureBlock };
}

/** Gives most phase names one width, so that a phase change neither moves nor redraws the sky. */
function roundUpPhaseWidth(width: number): number {
  return Math.ceil(width / PHASE_WIDTH_STEP) * PHASE_WIDTH_STEP;
}
