import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fieldsAtom, formatterAtom } from '@/atoms/appData';
import { editDataAtom } from '@/atoms/commit';
import { changeUnitSystemAtom } from '@/atoms/lifecycle';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { NumberRow } from '@/components/form/NumberRow';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Dialog } from '@/components/overlays/Dialog';
import { DEFAULT_DIVISORS } from '@/domain/records/defaults';
import { UNIT_SYSTEMS } from '@/domain/records/enums';
import type { Settings, UnitSystem } from '@/domain/records/types';
import { updateSettings } from '@/domain/records/updateSettings';
import { convertDivisor, hasCustomDivisor } from '@/domain/units/convertUnitSystem';
import { useLiveField } from '@/hooks/useLiveField';
import { useShowOverlay } from '@/hooks/useOverlay';
import { createDraft } from '@/lib/fields/draft';
import type { Formatter } from '@/lib/format/createFormatter';
import { UNIT_LABELS } from '@/lib/format/labels';

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => {
  const { system, length, weight } = UNIT_LABELS[value];

  return { value, label: `${system} · ${length}, ${weight}` };
});

type MeasurementsSectionProps = { settings: Settings };

const describeUnitChange = (
  settings: Settings,
  unitSystem: UnitSystem,
  formatter: Formatter,
): string => {
  const { length, weight, divisor } = UNIT_LABELS[unitSystem];
  const oldDivisor = `${formatter.formatDivisor(settings.dimDivisor)} ${formatter.units.divisor}`;
  const newDivisor = `${formatter.formatDivisor(convertDivisor(settings, unitSystem))} ${divisor}`;
  const divisorChange = hasCustomDivisor(settings)
    ? `Your divisor of ${oldDivisor} becomes its equivalent, ${newDivisor}.`
    : `The divisor changes from ${oldDivisor} to the default, ${newDivisor}.`;

  return `Every box, item and plan is converted to ${length} and ${weight}, handed-off plans too. Money does not change.\n\n${divisorChange}`;
};

export const MeasurementsSection = ({ settings }: MeasurementsSectionProps): ReactElement => {
  const showOverlay = useShowOverlay();

  const fields = useAtomValue(fieldsAtom);
  const formatter = useAtomValue(formatterAtom);
  const editData = useSetAtom(editDataAtom);
  const changeUnitSystem = useSetAtom(changeUnitSystemAtom);

  const divisor = useLiveField(fields.divisor, settings.dimDivisor, (dimDivisor) =>
    editData((data) => updateSettings(data, { dimDivisor })),
  );

  const defaultDivisor = DEFAULT_DIVISORS[settings.unitSystem];

  const handleSelectUnits = (unitSystem: UnitSystem): void =>
    showOverlay(
      <Dialog
        title={`Switch to ${UNIT_LABELS[unitSystem].system.toLowerCase()} units?`}
        message={describeUnitChange(settings, unitSystem, formatter)}
        actions={[{ label: 'Convert everything', onPress: () => changeUnitSystem(unitSystem) }]}
      />,
    );

  return (
    <FormSection
      title="Measurements"
      footer="Dimensional weight is the box volume divided by the divisor. It applies to every plan, handed-off ones too."
    >
      <View className="px-3 py-1">
        <SegmentedControl
          label="Unit system"
          options={UNIT_OPTIONS}
          value={settings.unitSystem}
          onChange={handleSelectUnits}
        />
      </View>
      <NumberRow label="Dimensional divisor" unit={formatter.units.divisor} binding={divisor} />
      {hasCustomDivisor(settings) && (
        <ActionRow
          label={`Use the default, ${defaultDivisor}`}
          icon="reset"
          onPress={() => divisor.onChange(createDraft(fields.divisor, defaultDivisor))}
        />
      )}
    </FormSection>
  );
};
