import { createContext, type ReactNode, use } from 'react';

/** `BottomSheet` takes its handle as a component type, so the header reaches it through context. */
export const SheetHeaderContext = createContext<ReactNode>(null);

export const SheetHandle = (): ReactNode => use(SheetHeaderContext);
