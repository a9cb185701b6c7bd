export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 10, md: 16, lg: 28, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

/** The widest that content grows, in one column and in two. */
export const CONTENT_WIDTH = { single: 680, double: 1080 } as const;
