export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = {input: 10, card: 12, dialog: 16, round: 999};

/** Minimum touch target sizes. */
export const touchSizes = {header: 44, standard: 48, learner: 60};

/** Forms and lists stay this narrow on a tablet or in landscape. */
export const MAX_CONTENT_WIDTH = 720;

export const TRANSITION_MS = 200;
