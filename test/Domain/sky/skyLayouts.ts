import { buildRowLayout, buildStackedRowLayout } from '@Domain/sky/rowLayout';

const TYPICAL_SIZES = {
  row: { width: 358, height: 104 },
  name: { width: 106, height: 26 },
  details: { width: 136, height: 18 },
  time: { width: 104, height: 42 },
  phase: { width: 54, height: 20 },
};

export const TYPICAL_ROW = buildRowLayout(TYPICAL_SIZES);

export const FULL_ROW = buildRowLayout({
  ...TYPICAL_SIZES,
  name: { width: 210, height: 26 },
  details: { width: 180, height: 18 },
  phase: { width: 136, height: 20 },
});

export const SKY_LAYOUTS = Object.entries({
  'a typical row': TYPICAL_ROW,
  'a row that text fills': FULL_ROW,
  'a row with a long country name': buildRowLayout({
    ...TYPICAL_SIZES,
    details: { width: 190, height: 18 },
    phase: { width: 120, height: 20 },
  }),
  'a row with the narrowest gap for the disc': buildRowLayout({
    ...TYPICAL_SIZES,
    details: { width: 164, height: 18 },
    phase: { width: 120, height: 20 },
  }),
  'a narrow row with a wrapped name': buildRowLayout({
    ...TYPICAL_SIZES,
    row: { width: 288, height: 140 },
    name: { width: 144, height: 78 },
  }),
  'a stacked row': buildStackedRowLayout({
    row: { width: 358, height: 266 },
    name: { width: 220, height: 52 },
    details: { width: 250, height: 36 },
    time: { width: 200, height: 84 },
    phase: { width: 230, height: 40 },
  }),
  'a stacked row that text fills': buildStackedRowLayout({
    row: { width: 288, height: 540 },
    name: { width: 256, height: 160 },
    details: { width: 256, height: 112 },
    time: { width: 256, height: 100 },
    phase: { width: 256, height: 114 },
  }),
});

export const QUARTER_HOURS = Array.from({ length: 96 }, (_, index) => index * 15);
