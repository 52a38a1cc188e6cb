import { atom } from 'jotai';

import { countPlansByPreset } from '@/domain/boxes/presetOperations';
import { EMPTY_APP_DATA } from '@/domain/records/defaults';
import { sortRecords } from '@/domain/records/recordLists';
import { createFields } from '@/lib/fields/createFields';
import { createFormatter } from '@/lib/format/createFormatter';

import { servicesAtom } from './services';

/** All records. Write it only through the atoms of `commit.ts` and `lifecycle.ts`. */
export const appDataAtom = atom(EMPTY_APP_DATA);

export const plansAtom = atom((get) => get(appDataAtom).plans);
export const itemsAtom = atom((get) => get(appDataAtom).items);
export const settingsAtom = atom((get) => get(appDataAtom).settings);

const boxesAtom = atom((get) => get(appDataAtom).boxes);
const currencyAtom = atom((get) => get(settingsAtom).currency);

export const unitSystemAtom = atom((get) => get(settingsAtom).unitSystem);
export const sortedPresetsAtom = atom((get) => sortRecords(get(boxesAtom)));
export const planCountByPresetAtom = atom((get) => countPlansByPreset(get(plansAtom)));

export const formatterAtom = atom((get) =>
  createFormatter({
    unitSystem: get(unitSystemAtom),
    currency: get(currencyAtom),
    decimalSeparator: get(servicesAtom).decimalSeparator,
  }),
);

export const fieldsAtom = atom((get) => createFields(get(formatterAtom)));
