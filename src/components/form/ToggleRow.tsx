import type { ReactElement } from 'react';

import { CircleToggle } from './CircleToggle';
import { ListRow } from './ListRow';

type ToggleRowProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export const ToggleRow = ({ label, isOn, onChange }: ToggleRowProps): ReactElement => (
  <ListRow
    role="checkbox"
    aria-checked={isOn}
    label={label}
    trailing={<CircleToggle isOn={isOn} />}
    onPress={() => onChange(!isOn)}
  />
);
