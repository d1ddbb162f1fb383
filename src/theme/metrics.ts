export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, control: 16, card: 20, sheet: 24, full: 999 } as const;

export const iconSize = { status: 14, field: 18, tile: 20, action: 24, emptyState: 36 } as const;

export const durationMs = { sheet: 250, chart: 400 } as const;

export const PAGE_GUTTER = spacing.lg;
export const MAX_CONTENT_WIDTH = 560;
export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_HEADER_HEIGHT = 68;
export const TILE_SIZE = 40;

export const pressedStyle = { transform: [{ scale: 0.97 }] };
