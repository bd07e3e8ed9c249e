export const colors = {
  page: '#09090B',
  sheet: '#111113',
  card: '#18181B',
  field: '#0B0B0E',
  border: '#27272A',
  line: '#52525B',
  text: '#F4F4F5',
  muted: '#A1A1AA',
  accent: '#38BDF8',
  onAccent: '#04131A',
  selected: '#0F172A',
  info: '#DBF0FF',
  infoGround: '#1E293B',
  good: '#86EFAC',
  goodGround: '#0F2A1C',
  waiting: '#FCD34D',
  waitingGround: '#2B2208',
  bad: '#FDA4AF',
  badGround: '#2A1215',
  offline: '#7F1D1D',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;
export type ColorName = keyof typeof colors;

/** Text colour and ground of pills and notices. */
export const tones = {
  info: { color: 'info', ground: colors.infoGround },
  good: { color: 'good', ground: colors.goodGround },
  waiting: { color: 'waiting', ground: colors.waitingGround },
  bad: { color: 'bad', ground: colors.badGround },
  muted: { color: 'muted', ground: colors.border },
} as const;
export type Tone = keyof typeof tones;

export const radii = { small: 12, field: 18, card: 24, sheet: 28, pill: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const TOUCH = 44;

export const fonts = { regular: 'Cairo-Medium', bold: 'Cairo-Bold', black: 'Cairo-Black' } as const;

export const type = {
  title: { fontFamily: fonts.black, fontSize: 32, lineHeight: 46 },
  heading: { fontFamily: fonts.black, fontSize: 20, lineHeight: 30 },
  value: { fontFamily: fonts.black, fontSize: 18, lineHeight: 28 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 24 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18, textTransform: 'uppercase' },
} as const;
export type TypeVariant = keyof typeof type;

const outlined = { borderWidth: 1, borderColor: colors.border } as const;

export const surfaces = {
  card: { ...outlined, backgroundColor: colors.card, borderRadius: radii.card },
  field: { ...outlined, backgroundColor: colors.field, borderRadius: radii.field },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  invalid: { borderColor: colors.bad },
} as const;

export const layout = {
  /** The phone layout, centred on a wide screen. */
  column: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  grow: { flex: 1, minWidth: 0 },
} as const;
