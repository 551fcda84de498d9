/** The chart colors that the palettes lack. The teacher and the spectrogram use `accent`. */
const chartColors = {
  light: {student: '#1f8a7d', pitchLine: '#c2410c', difference: '#e07a1f'},
  dark: {student: '#5fd4c4', pitchLine: '#ffb454', difference: '#ffb454'},
};

export function getChartColors(isDark: boolean) {
  return isDark ? chartColors.dark : chartColors.light;
}
