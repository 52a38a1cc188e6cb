import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { commitAtom } from '@/atoms/commit';
import { usePlanView } from '@/hooks/usePlanView';

import { PlanEditor, type PlanEditorProps } from './PlanEditor';

type EditorScreenProps = Omit<PlanEditorProps, 'view'> & { planId: string };

export const EditorScreen = ({
  planId,
  ...editorProps
}: EditorScreenProps): ReactElement | null => {
  const view = usePlanView(planId);

  const commit = useSetAtom(commitAtom);

  const isDeleted = view === undefined;
  const closeEditor = useEffectEvent(editorProps.onClose);

  useEffect(() => {
    if (isDeleted) closeEditor();
  }, [isDeleted]);

  // Leaving the editor flushes the pending save.
  useEffect(() => () => commit(), [commit]);

  return view ? <PlanEditor view={view} {...editorProps} /> : null;
};
