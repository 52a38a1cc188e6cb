/** `isNew` selects the title for overtyping. */
export type OpenPlan = (planId: string, options?: { isNew: boolean }) => void;
