import { createViewportStore } from '@Screens/Clocks/stores/viewportStore';

/** Six rows of the default height, 112 apart, in a viewport of 200. */
function createStoreWithRows() {
  const store = createViewportStore(200);
  store.getState().updateViewport({ cityIds: [1, 2, 3, 4, 5, 6] });
  return store;
}

it.each([
  ['at the top', {}, 'visible visible near near far far'],
  ['after a scroll', { scrollTop: 400 }, 'far near near visible visible visible'],
  ['below other content', { listTop: 150 }, 'visible near near far far far'],
  ['during a drag', { draggedCityId: 6 }, 'visible visible near near far visible'],
])('classifies the rows %s', (_description, changes, expectedProximities) => {
  const store = createStoreWithRows();

  store.getState().updateViewport(changes);

  expect([...store.getState().proximityByCityId.values()].join(' ')).toBe(expectedProximities);
});

it('moves later rows out of the viewport when a row grows', () => {
  const store = createStoreWithRows();

  store.getState().setRowHeight(1, 300);

  expect(store.getState().proximityByCityId.get(2)).toBe('near');
});
