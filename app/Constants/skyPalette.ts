import type { DayPhase } from '@Domain/dayPhase';

/** The zenith, middle and horizon colours of a sky. */
export type GradientStops = readonly [string, string, string];

interface SkyKeyframe {
  /** Night continues past midnight, so its hours run from 21 to 29. */
  hour: number;
  stops: GradientStops;
}

interface PhasePalette {
  textColor: string;
  /** The label of a pill that is filled with `textColor`. */
  inverseTextColor: string;
  skylineColor: string;
  /** The sun, or the moon at night. */
  discColor: string;
  glowColor: string;
  /** The opacity of the glow at its centre. */
  glowOpacity: number;
  /** Ascending; the first and last keyframes lie on the boundaries of the phase. */
  keyframes: readonly SkyKeyframe[];
}

export const SKY_STOP_OFFSETS = [0, 0.62, 1] as const;
export const SKY_CROSSFADE_DURATION_MS = 200;
export const STAR_COLOR = '#FFFFFF';
export const CLOUD_COLOR = '#FFFFFF';
export const WINDOW_COLOR = '#FFD98A';

export const SKY_PALETTE: Record<DayPhase, PhasePalette> = {
  dawn: {
    textColor: '#1E1838',
    inverseTextColor: '#FFFFFF',
    skylineColor: '#6F5A9E',
    discColor: '#FFFBEA',
    glowColor: '#FFF0C2',
    glowOpacity: 1,
    keyframes: [
      { hour: 5, stops: ['#A9A4E8', '#E9B3CF', '#FFB894'] },
      { hour: 6.5, stops: ['#B4B9F5', '#FBC6C2', '#FFD394'] },
      { hour: 8, stops: ['#A6CDF8', '#EEDDE4', '#FFE6B3'] },
    ],
  },
  day: {
    textColor: '#0B2140',
    inverseTextColor: '#FFFFFF',
    skylineColor: '#3678B8',
    discColor: '#FFFDF0',
    glowColor: '#FFF8DA',
    glowOpacity: 1,
    keyframes: [
      { hour: 8, stops: ['#8CC8FA', '#BDE1FD', '#F1F5E6'] },
      { hour: 13, stops: ['#68B8F8', '#A0D7FD', '#D8F0FF'] },
      { hour: 18, stops: ['#84B6EE', '#C9D9EC', '#FFDFA6'] },
    ],
  },
  dusk: {
    textColor: '#FFFFFF',
    inverseTextColor: '#2A1B5C',
    skylineColor: '#24123F',
    discColor: '#FFD08A',
    glowColor: '#FF7A45',
    glowOpacity: 0.5,
    keyframes: [
      { hour: 18, stops: ['#463A96', '#93427E', '#FA9452'] },
      { hour: 19.5, stops: ['#33297A', '#7D3479', '#EE6C58'] },
      { hour: 21, stops: ['#1D1C58', '#45296F', '#96426F'] },
    ],
  },
  night: {
    textColor: '#FFFFFF',
    inverseTextColor: '#131844',
    skylineColor: '#05071A',
    discColor: '#F7F1DF',
    glowColor: '#B4C0FF',
    glowOpacity: 0.32,
    keyframes: [
      { hour: 21, stops: ['#131844', '#232A66', '#433E88'] },
      { hour: 25, stops: ['#080C28', '#121B4A', '#263778'] },
      { hour: 29, stops: ['#101948', '#24306E', '#4B4C94'] },
    ],
  },
};
