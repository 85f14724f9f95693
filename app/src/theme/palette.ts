export type Tone = 'neutral' | 'accent' | 'good' | 'warning' | 'danger';

/** A colour for text or an icon. */
export type Ink = Tone | 'text' | 'secondary' | 'heading' | 'onMain' | 'onMainMuted' | 'onAccent';

const chartSeries = ['#EA7600', '#16A34A', '#0D9EE0', '#B45309', '#7C3AED', '#E11D48'] as const;

/** Strong colours for dots, rings and bars. Too light to be text. */
const fills: Record<Tone, string> = {
  neutral: '#A8A29E',
  accent: '#EA7600',
  good: '#16A34A',
  warning: '#EA7600',
  danger: '#E11D48',
};

const light = {
  colors: {
    page: '#F2F2F7',
    card: '#FFFFFF',
    field: '#F3F1EC',
    hairline: 'rgba(60, 60, 67, 0.12)',
    highlight: 'rgba(82, 70, 70, 0.06)',
    track: '#E9E8E7',
    outline: '#8A837E',
    scrim: 'rgba(20, 18, 16, 0.45)',
    shadow: 'rgba(29, 29, 27, 0.22)',
    accent: '#EA7600',
    onAccentWash: 'rgba(28, 25, 23, 0.12)',
    main: '#524646',
    onMainWash: 'rgba(255, 255, 255, 0.2)',
    alarm: '#BE123C',
    /** QR codes, labels and printed pages are dark on white in both schemes. */
    paper: '#FFFFFF',
    paperInk: '#1C1917',
  },
  inks: {
    text: '#1C1917',
    secondary: '#67615D',
    heading: '#4E3629',
    onMain: '#FFFFFF',
    onMainMuted: '#DDD8D6',
    onAccent: '#1C1917',
    neutral: '#67615D',
    accent: '#9A4E00',
    good: '#047857',
    warning: '#B45309',
    danger: '#BE123C',
  } satisfies Record<Ink, string>,
  // Opaque, so that text on them keeps its contrast over the page's glow.
  washes: {
    neutral: '#F3F1EC',
    accent: '#FCEFE0',
    good: '#ECFDF5',
    warning: '#FFFBEB',
    danger: '#FFF1F2',
  } satisfies Record<Tone, string>,
  glow: { color: '#F3B07A', topOpacity: 0.36, bottomOpacity: 0.22 },
  fills,
  chartSeries,
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  colors: {
    ...light.colors,
    page: '#141210',
    card: '#1F1C1A',
    field: '#2A2623',
    hairline: '#3F3A36',
    highlight: 'rgba(255, 255, 255, 0.05)',
    track: '#35302C',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
  inks: {
    ...light.inks,
    text: '#FAFAF9',
    secondary: '#A8A29E',
    heading: '#E7E5E4',
    neutral: '#A8A29E',
    accent: '#F59A3C',
    good: '#34D399',
    warning: '#FBBF24',
    danger: '#FDA4AF',
  },
  washes: {
    neutral: '#2A2623',
    accent: '#4C3014',
    good: '#193027',
    warning: '#3D2717',
    danger: '#421C22',
  },
  glow: { color: '#C86800', topOpacity: 0.28, bottomOpacity: 0.18 },
};

export const palettes = { light, dark };
