import { use } from 'react';

import type { ColorTokens } from '@/lib/constants/colors';
import { ColorTokensContext } from '@/providers/ColorSchemeProvider';

export const useColorTokens = (): ColorTokens => use(ColorTokensContext);
