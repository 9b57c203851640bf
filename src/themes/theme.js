export const colors = {
  header: '#92DDF6',
  card: '#DDF3FF',
  surface: '#FFFFFF',
  pressed: '#F1F8FC',
  divider: '#E5EBEF',
  outline: '#5B8FA8',
  text: '#003A60',
  muted: '#3A6F8A',
  action: '#D81B4A',
  actionPressed: '#B3123A',
  onAction: '#FFFFFF',
  ok: '#187741',
  okTint: '#E4F5EA',
  warning: '#9A5200',
  warningTint: '#FFF3E0',
  error: '#B3123A',
  errorTint: '#FDEBEF',
  scrim: 'rgba(0, 58, 96, 0.6)',
};

export const tints = {
  info: colors.card, ok: colors.okTint, warning: colors.warningTint, error: colors.errorTint,
};

// Each name is both the file's name (Android) and its PostScript name (iOS).
export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  bold: 'HankenGrotesk-Bold',
};

export const space = {
  xs: 4, sm: 8, md: 12, lg: 16, xl: 24,
};

export const sizes = {
  radius: 6,
  target: 48,
  lead: 50,
  field: 53,
  button: 55,
  column: 720,
};

export const type = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
};
