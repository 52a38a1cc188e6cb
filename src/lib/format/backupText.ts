import { z } from 'zod';

import { MAX_BACKUP_MEGABYTES, MAX_BACKUP_RECORD_COUNT } from '@/domain/backup/backupLimits';
import type { BackupFailure } from '@/domain/backup/parseBackup';
import type { AppData, CollectionName } from '@/domain/records/types';
import type { InvalidRecord } from '@/domain/records/validateCollections';

import { formatCount } from './formatCount';

const MAX_QUOTED_NAME_LENGTH = 40;

const RECORD_LABELS: Record<CollectionName, string> = {
  boxes: 'Box',
  plans: 'Plan',
  items: 'Item',
  checklist: 'Checklist item',
  settings: 'Settings',
};

const RULE_TEXTS: Record<string, string> = {
  customBox: 'is set although the plan has a box preset',
  handedOffAt: 'does not agree with the lane',
  tightThreshold: 'is not above voidThreshold',
};

const recordNameSchema = z.union([
  z.object({ title: z.string() }).transform(({ title }) => title),
  z.object({ name: z.string() }).transform(({ name }) => name),
  z.object({ label: z.string() }).transform(({ label }) => label),
]);

const describeCause = (cause: InvalidRecord['cause']): string => {
  if (cause.code === 'duplicateId') return 'is used twice';
  if (cause.code === 'missingReference') return 'refers to a record that is not in the file';
  if (cause.code === 'invalid_type') {
    return cause.expected === 'int'
      ? 'is not a whole number'
      : 'is missing or has the wrong kind of value';
  }
  if (cause.code === 'too_big') return cause.origin === 'string' ? 'is too long' : 'is too large';
  if (cause.code === 'too_small') {
    if (cause.origin === 'string') return 'is blank';

    return `must be ${cause.inclusive ? 'at least' : 'more than'} ${cause.minimum}`;
  }
  if (cause.code === 'invalid_format') {
    return cause.format === 'datetime' ? 'is not an ISO date and time' : 'is blank';
  }

  const ruleText = cause.code === 'custom' ? RULE_TEXTS[String(cause.path[0])] : undefined;

  return ruleText ?? 'is not an allowed value';
};

const describeInvalidRecord = ({ collection, index, record, cause }: InvalidRecord): string => {
  const name = recordNameSchema.safeParse(record).data?.trim().slice(0, MAX_QUOTED_NAME_LENGTH);
  const number = collection === 'settings' ? '' : ` ${index + 1}`;
  const field = cause.path.join('.') || 'the record';

  return `${RECORD_LABELS[collection]}${number}${name ? ` “${name}”` : ''}: ${field} ${describeCause(cause)}.`;
};

export const describeBackupFailure = (failure: BackupFailure): string => {
  switch (failure.reason) {
    case 'tooLarge':
      return `The file is larger than ${MAX_BACKUP_MEGABYTES} MB.`;
    case 'tooComplex':
      return `The file has more than ${MAX_BACKUP_RECORD_COUNT} records, or is nested too deeply.`;
    case 'notJson':
      return 'The file is not JSON in UTF-8. It may be cut short, or saved in another encoding.';
    case 'newerVersion':
      return 'The backup is from a newer version of Boxwright. Update the app to import it.';
    case 'notBackup':
      return `The file is not a Boxwright backup: “${failure.invalidKey}” is missing or not valid.`;
    case 'invalidRecords':
      return [
        `The file has ${formatCount(failure.invalidRecordCount, 'bad record')}.`,
        ...failure.examples.map(describeInvalidRecord),
      ].join('\n');
  }
};

/** "3 plans, 7 items and 1 box". */
export const describeRecordCounts = ({
  plans,
  items,
  boxes,
}: Record<keyof Pick<AppData, 'plans' | 'items' | 'boxes'>, readonly unknown[]>): string =>
  `${formatCount(plans.length, 'plan')}, ${formatCount(items.length, 'item')} and ${formatCount(boxes.length, 'box', 'boxes')}`;
