/**
 * A silhouette. `outline` holds relative SVG commands that run clockwise from the bottom left to
 * the bottom right corner, so that overlapping shapes merge under the nonzero fill rule.
 */
export interface BuildingShape {
  width: number;
  outline: string;
}

/** Returns the outline of a building whose highest point is at `height`. */
type RoofStyle = (width: number, height: number) => string;

/** No roof starts more than this far below the highest point of its building. */
export const MAX_ROOF_HEIGHT = 3;

const buildFlatRoof: RoofStyle = (width, height) => `v${-height}h${width}v${height}`;

const buildGabledRoof: RoofStyle = (width, height) =>
  `v${3 - height}l${width / 2} -3l${width / 2} 3v${height - 3}`;

const buildSteppedRoof: RoofStyle = (width, height) =>
  `v${2 - height}h2v-2h${width - 4}v2h2v${height - 2}`;

const buildSlantedRoof: RoofStyle = (width, height) => `v${3 - height}l${width} -3v${height}`;

const buildMansardRoof: RoofStyle = (width, height) =>
  `v${2.5 - height}l1.5 -2.5h${width - 3}l1.5 2.5v${height - 2.5}`;

const buildAntennaRoof: RoofStyle = (width, height) =>
  `v${3 - height}h2v-3h.6v3h${width - 2.6}v${height - 3}`;

export const LOW_RISE_ROOFS = [buildGabledRoof, buildGabledRoof, buildMansardRoof, buildFlatRoof];

export const HIGH_RISE_ROOFS = [
  buildFlatRoof,
  buildFlatRoof,
  buildFlatRoof,
  buildSteppedRoof,
  buildSteppedRoof,
  buildSlantedRoof,
  buildAntennaRoof,
];

export const TREES: BuildingShape = {
  width: 11,
  outline: 'v-3.5a2.8 2.8 0 0 1 2.6 -3.6a3 3 0 0 1 5.8 .6a2.5 2.5 0 0 1 2.6 3v3.5',
};

const SPIRE: BuildingShape = {
  width: 20,
  outline: 'v-8l2 -3h5v-4l.8 -2.5l.7 2l1.5 -11l1.5 11l.7 -2l.8 2.5v4h5l2 3v8',
};

const DOME: BuildingShape = {
  width: 22,
  outline: 'v-10h3v-2h2v-3h.5a5.6 6 0 0 1 4.6 -6v-2l.9 -3l.9 3v2a5.6 6 0 0 1 4.6 6h.5v3h2v2h3v10',
};

const CLOCK_TOWER: BuildingShape = {
  width: 6,
  outline: 'h.6v-15h-.6v-5h.8l1.2 -3l1 -4.5l1 4.5l1.2 3h.8v5h-.6v15h.6',
};

const TELEVISION_TOWER: BuildingShape = {
  width: 6,
  outline: 'h1.4l.9 -17.5a2.7 2.7 0 0 1 .2 -5.2l.5 -7.3l.5 7.3a2.7 2.7 0 0 1 .2 5.2l.9 17.5h1.4',
};

const OBSERVATION_TOWER: BuildingShape = {
  width: 9,
  outline: 'h2l1.6 -19l-3.6 -2.2l2.4 -1.3v-1h1.7l.4 -6.5l.4 6.5h1.7v1l2.4 1.3l-3.6 2.2l1.6 19h2',
};

const SETBACK_TOWER: BuildingShape = {
  width: 11,
  outline: 'v-13h1.5v-6h1.3v-3h1.2v-2h1l.5 -6l.5 6h1v2h1.2v3h1.3v6h1.5v13',
};

const TAPERED_TOWER: BuildingShape = { width: 10, outline: 'l2.5 -24l2 -1l.5 -5l.5 5l2 1l2.5 24' };

const CURVED_TOWER: BuildingShape = { width: 8, outline: 'v-28q8 1 8 9v19' };

const CROWNED_TOWER: BuildingShape = { width: 8, outline: 'v-21h.8l3.2 -6l3.2 6h.8v21' };

const TWIN_MAST_TOWER: BuildingShape = {
  width: 10,
  outline: 'v-16h1.5v-8h1.5v-6h.6v6h2.8v-6h.6v6h1.5v5h1.5v19',
};

export const HISTORIC_LANDMARKS = [SPIRE, DOME, CLOCK_TOWER];
export const BROADCAST_LANDMARKS = [TELEVISION_TOWER, OBSERVATION_TOWER];
export const MASTED_SKYSCRAPERS = [SETBACK_TOWER, TAPERED_TOWER, TWIN_MAST_TOWER];
export const PLAIN_SKYSCRAPERS = [CURVED_TOWER, CROWNED_TOWER];
