import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactElement } from 'react';

import { formatterAtom } from '@/atoms/appData';
import { DimensionsRow } from '@/components/form/dimensions/DimensionsRow';

type SizeRowProps = Pick<ComponentProps<typeof DimensionsRow>, 'bindings' | 'autoFocus'>;

/** `DimensionsRow` in the current unit system. */
export const SizeRow = (props: SizeRowProps): ReactElement => {
  const { units, unitSystem } = useAtomValue(formatterAtom);

  return (
    <DimensionsRow {...props} unit={units.length} hasFractionKeys={unitSystem === 'imperial'} />
  );
};
