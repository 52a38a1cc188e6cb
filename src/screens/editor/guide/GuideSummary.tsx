import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatterAtom } from '@/atoms/appData';
import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import { ColorSwatch } from '@/components/text/ColorSwatch';
import type { Arrangement } from '@/domain/arrangement/types';
import { getOccupiedDimensions } from '@/domain/guide/getOccupiedDimensions';
import type { PackItem } from '@/domain/records/types';
import { countUnits, describeUnits } from '@/lib/format/arrangementText';

type GuideSummaryProps = { items: readonly PackItem[]; arrangement: Arrangement };

export const GuideSummary = ({ items, arrangement }: GuideSummaryProps): ReactElement => {
  const formatter = useAtomValue(formatterAtom);

  const { blocks, unplacedItems } = arrangement;
  const unitCount = countUnits(items);

  return (
    <FormSection>
      <ListRow
        icon="customBox"
        iconColor="textSecondary"
        label="Takes up"
        value={formatter.formatDimensions(getOccupiedDimensions(blocks))}
      />
      {unplacedItems.length > 0 && (
        <ListRow
          icon="warning"
          iconColor="orange"
          label={`We placed ${unitCount - countUnits(unplacedItems)} of ${unitCount}`}
          caption="Soft or nesting items may still go in by hand."
        />
      )}
      {unplacedItems.map((row) => (
        <ListRow
          key={row.itemIndex}
          label={describeUnits(row, items)}
          value="Left out"
          leading={<ColorSwatch itemIndex={row.itemIndex} />}
        />
      ))}
    </FormSection>
  );
};
