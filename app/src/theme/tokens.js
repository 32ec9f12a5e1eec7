const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F5F5F5',
  chrome: '#E6E0E9',
  line: '#E5E7EB',
  track: '#DAD3DF',
  outline: '#8B8794',
  title: '#210F47',
  action: '#210F47',
  onAction: '#FFFFFF',
  text: '#333333',
  muted: '#5F5F5F',
  up: '#137136',
  down: '#B72727',
  upTint: '#DCF5E4',
  downTint: '#FBE3E3',
  stale: '#5A6270',
  delayed: '#994D00',
  delayedTint: '#FFF0DC',
  danger: '#B72727',
  onDanger: '#FFFFFF',
  toast: '#2B2733',
  onToast: '#FFFFFF',
  toastAction: '#6EE7A0',
  scrim: 'rgba(0,0,0,0.6)',
};

const dark = {
  ...light,
  page: '#120C20',
  card: '#1A1330',
  panel: '#221A3A',
  chrome: '#2B2147',
  line: '#352B52',
  track: '#473C6B',
  outline: '#7C7298',
  title: '#F1ECF8',
  action: '#D9CCF5',
  onAction: '#210F47',
  text: '#E9E5F0',
  muted: '#AEA6C2',
  up: '#5BD98A',
  down: '#FF8A8A',
  upTint: '#12351F',
  downTint: '#431A22',
  stale: '#AEB4C0',
  delayed: '#FFB866',
  delayedTint: '#3D2A12',
  danger: '#FF8A8A',
  onDanger: '#2A0A0A',
  toast: '#3D3360',
};

export const themes = { light: { dark: false, colors: light }, dark: { dark: true, colors: dark } };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const radius = { field: 10, row: 14, panel: 16, dialog: 20, pill: 999 };
export const TOUCH = 44;
export const READING_WIDTH = 720;
export const MAX_TEXT_SCALE = 1.6;

export const type = {
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 16, fontWeight: '700' },
  prose: { fontSize: 17, lineHeight: 26 },
  body: { fontSize: 15 },
  row: { fontSize: 14, fontWeight: '600' },
  note: { fontSize: 13 },
  pill: { fontSize: 12, fontWeight: '500' },
  caption: { fontSize: 11 },
  badge: { fontSize: 10, fontWeight: '700' },
};
