import { SPACING } from '@Constants/theme';
import { ROW_MIN_HEIGHT } from '@Domain/sky/rowLayout';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** 'near' is outside the viewport, but within one viewport height of it. */
export type RowProximity = 'visible' | 'near' | 'far';

/** Vertical positions are relative to the scroll content. */
interface Viewport {
  scrollTop: number;
  viewportHeight: number;
  /** The position of the first saved city. */
  listTop: number;
  cityIds: readonly number[];
  /** A dragged row is on screen wherever its original position is. */
  draggedCityId: number | null;
}

export interface ViewportState {
  proximityByCityId: ReadonlyMap<number, RowProximity>;
  updateViewport(changes: Partial<Viewport>): void;
  setRowHeight(cityId: number, height: number): void;
}

export type ViewportStore = StoreApi<ViewportState>;

/** Tracks which rows are on screen, since the sortable list mounts all of them. */
export function createViewportStore(viewportHeight: number): ViewportStore {
  const rowHeights = new Map<number, number>();
  let viewport: Viewport = {
    scrollTop: 0,
    viewportHeight,
    listTop: 0,
    cityIds: [],
    draggedCityId: null,
  };

  return createStore<ViewportState>((setState) => ({
    proximityByCityId: new Map(),
    updateViewport(changes) {
      viewport = { ...viewport, ...changes };
      setState({ proximityByCityId: computeProximities(viewport, rowHeights) });
    },
    setRowHeight(cityId, height) {
      rowHeights.set(cityId, height);
      setState({ proximityByCityId: computeProximities(viewport, rowHeights) });
    },
  }));
}

function computeProximities(
  { scrollTop, viewportHeight, listTop, cityIds, draggedCityId }: Viewport,
  rowHeights: ReadonlyMap<number, number>,
): Map<number, RowProximity> {
  const proximityByCityId = new Map<number, RowProximity>();
  let rowTop = listTop;
  for (const cityId of cityIds) {
    const rowBottom = rowTop + (rowHeights.get(cityId) ?? ROW_MIN_HEIGHT);
    const distance = Math.max(scrollTop - rowBottom, rowTop - scrollTop - viewportHeight);
    if (distance <= 0 || cityId === draggedCityId) proximityByCityId.set(cityId, 'visible');
    else proximityByCityId.set(cityId, distance <= viewportHeight ? 'near' : 'far');
    rowTop = rowBottom + SPACING.gap;
  }
  return proximityByCityId;
}
