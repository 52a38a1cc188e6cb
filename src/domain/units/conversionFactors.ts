export const CENTIMETERS_PER_INCH = 2.54;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const OUNCES_PER_POUND = 16;
export const GRAMS_PER_KILOGRAM = 1000;

/** One in³/lb, expressed in cm³/kg. */
export const METRIC_PER_IMPERIAL_DIVISOR = CENTIMETERS_PER_INCH ** 3 / KILOGRAMS_PER_POUND;
