import { useCallback, useState } from 'react';

import type { InputRef } from '@/providers/InvalidInputsContext';

type InvalidInputs = {
  firstInvalidInput: InputRef | undefined;

  /** The value for `InvalidInputsContext`. */
  registerInvalidInput: (inputRef: InputRef) => () => void;
};

export const useInvalidInputs = (): InvalidInputs => {
  const [inputs, setInputs] = useState<InputRef[]>([]);

  const registerInvalidInput = useCallback((input: InputRef) => {
    setInputs((current) => [...current, input]);

    return () => setInputs((current) => current.filter((other) => other !== input));
  }, []);

  return { firstInvalidInput: inputs[0], registerInvalidInput };
};
