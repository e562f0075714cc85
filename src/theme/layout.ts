export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Two taps within this interval count as one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
