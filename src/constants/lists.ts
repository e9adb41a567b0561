/** For lists of site rows and alerts. The defaults mount 21 screens of rows, 10 rows at a time. */
export const LIST_RENDER_LIMITS = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 3,
  windowSize: 5,
} as const;
