import type { ReactElement } from 'react';

import { ListRow } from '@/components/form/ListRow';
import { ColorSwatch } from '@/components/text/ColorSwatch';
import { Icon } from '@/components/text/Icon';

type StepRowProps = {
  index: number;
  activeIndex: number;
  itemIndex: number;
  units: string;
  placement: string;
  onSelect: (index: number) => void;
};

export const StepRow = ({
  index,
  activeIndex,
  itemIndex,
  units,
  placement,
  onSelect,
}: StepRowProps): ReactElement => {
  const isActive = index === activeIndex;

  return (
    <ListRow
      role="radio"
      aria-checked={isActive}
      label={units}
      labelVariant={isActive ? 'cardTitle' : 'row'}
      labelColor={isActive ? 'textPrimary' : 'textSecondary'}
      caption={placement}
      leading={<ColorSwatch itemIndex={itemIndex} />}
      trailing={index < activeIndex && <Icon name="check" size={20} color="green" />}
      onPress={() => onSelect(index)}
    />
  );
};
