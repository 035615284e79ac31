export const QUICK_AMOUNTS = [500, 1_000, 2_000, 5_000];
