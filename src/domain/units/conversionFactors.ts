const CENTIMETERS_PER_INCH = 2.54;
const KILOGRAMS_PER_POUND = 0.45359237;

export const OUNCES_PER_POUND = 16;
export const GRAMS_PER_KILOGRAM = 1000;

/** One imperial unit (in, lb, in³/lb) expressed in the metric unit (cm, kg, cm³/kg). */
export const METRIC_FACTORS = {
  length: CENTIMETERS_PER_INCH,
  weight: KILOGRAMS_PER_POUND,
  divisor: CENTIMETERS_PER_INCH ** 3 / KILOGRAMS_PER_POUND,
};

export type Quantity = keyof typeof METRIC_FACTORS;
