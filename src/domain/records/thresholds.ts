export type Thresholds = { voidThreshold: number; tightThreshold: number };

export const areThresholdsOrdered = ({ voidThreshold, tightThreshold }: Thresholds): boolean =>
  tightThreshold > voidThreshold;
