export const colors = {
  background: '#0A0A0F',
  surface: '#13131A',
  raised: '#1C1C26',
  control: '#242432',
  border: 'rgba(255,255,255,0.07)',
  strongBorder: 'rgba(255,255,255,0.13)',
  scrim: 'rgba(0,0,0,0.7)',
  text: '#F0EFE8',
  secondaryText: '#9997A0',
  accent: '#C9A84C',
  brightAccent: '#E8C76B',
  onAccent: '#000000',
  success: '#34C97E',
  info: '#6AA9E9',
  warning: '#F0A04B',
  danger: '#F07070',
  white: '#FFFFFF',
};

/** For what is scanned or printed: the boarding pass and the PDF itinerary. */
export const paperColors = {
  text: '#0A0A0F',
  secondaryText: '#5C5A65',
  accent: '#7A5F14',
  border: '#DEDCD4',
  tint: '#F6F4EC',
};

/** Appends `opacity` to a "#RRGGBB" colour. The default is the tint behind chips and icons. */
export function getTint(color, opacity = 0.15) {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

export const gradients = {
  accent: [colors.accent, colors.brightAccent],
  card: [colors.raised, colors.surface],
  accentCard: ['#2E2A1C', colors.surface],
  dangerCard: ['#5E2427', '#1F151B'],
};

/** By TRIP_COLORS name: `solid` for icons, `shade` for the corner of a cover. */
export const tripPalette = {
  gold: { solid: '#E8C76B', shade: '#5A4C26' },
  blue: { solid: '#6AA9E9', shade: '#22456B' },
  green: { solid: '#34C97E', shade: '#17533A' },
  red: { solid: '#F07070', shade: '#662B2F' },
  purple: { solid: '#B592F0', shade: '#46326E' },
  teal: { solid: '#4FD0D0', shade: '#175257' },
};

/** Each keeps 4.5:1 contrast with white. */
export const avatarColors = ['#8A6D1B', '#2D6CB0', '#1B7A4C', '#8A45A8', '#B04545', '#17767D'];

export const bookingTypeStyles = {
  flight: { icon: 'airplane', color: colors.brightAccent, label: 'Flight' },
  hotel: { icon: 'bed', color: colors.info, label: 'Hotel' },
  train: { icon: 'train', color: colors.success, label: 'Train' },
  car: { icon: 'car', color: tripPalette.purple.solid, label: 'Car' },
};

export const typography = {
  hero: { fontSize: 34, fontWeight: '800', letterSpacing: -1.2 },
  title: { fontSize: 26, fontWeight: '700', letterSpacing: -0.8 },
  heading: { fontSize: 20, fontWeight: '700', letterSpacing: -0.4 },
  label: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 1.5,
    textTransform: 'uppercase',
    color: colors.secondaryText,
  },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 14, fontWeight: '500', lineHeight: 20 },
  caption: { fontSize: 12, fontWeight: '400', lineHeight: 17, color: colors.secondaryText },
  time: { fontSize: 17, fontWeight: '700', fontVariant: ['tabular-nums'] },
};

export const radii = { tile: 14, card: 20, input: 20, sheet: 28, pill: 999 };

export const spacing = { screen: 16, card: 16, gap: 12, floatingButtonClearance: 96 };

export const MIN_TARGET_SIZE = 44;
