export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

export const LIGHT_THEME = {
  isDark: false,
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#475569',
  primary: '#1E40AF',
  success: '#047857',
  warning: '#92400E',
  error: '#B91C1C',
  neutral: '#475569',
  accent: '#F59E0B',
  water: '#DBEAFE',
  /** Text and icons on a surface that is filled with a tone. */
  onTone: '#FFFFFF',
  /** The filled card of a headline figure, and floating banners. */
  hero: '#1E40AF',
  onHero: '#FFFFFF',
  countBadge: '#DC2626',
  inactiveTrack: '#8494AB',
  pressedOverlay: 'rgba(15, 23, 42, 0.06)',
  cardShadow: '0 1px 3px rgba(15, 23, 42, 0.08)',
  floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  tint: {
    primary: '#EFF6FF',
    success: '#D1FAE5',
    warning: '#FEF3C7',
    error: '#FEE2E2',
    neutral: '#E2E8F0',
  },
};

export type Theme = typeof LIGHT_THEME;

export const DARK_THEME: Theme = {
  ...LIGHT_THEME,
  isDark: true,
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  text: '#F1F5F9',
  secondaryText: '#94A3B8',
  primary: '#60A5FA',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#FCA5A5',
  neutral: '#CBD5E1',
  accent: '#FBBF24',
  water: '#1E3A5F',
  onTone: '#0F172A',
  inactiveTrack: '#64748B',
  pressedOverlay: 'rgba(241, 245, 249, 0.08)',
  tint: {
    primary: '#1E3A5F',
    success: '#064E3B',
    warning: '#78350F',
    error: '#7F1D1D',
    neutral: '#334155',
  },
};

/** The theme colours that text and icons may have. */
export type ForegroundColor = Tone | 'text' | 'secondaryText' | 'accent' | 'onTone' | 'onHero';

export const SPACING = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADIUS = { sm: 6, md: 12, lg: 16, xl: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  bodyMedium: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
