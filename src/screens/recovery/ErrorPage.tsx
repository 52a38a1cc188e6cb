import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Page } from '@/components/layout/Page';

type ErrorPageProps = { title: string; message: string; children: ReactNode };

export const ErrorPage = ({ title, message, children }: ErrorPageProps): ReactElement => (
  <Page>
    <FormScrollView>
      <EmptyState title={title} message={message} />
      {children}
    </FormScrollView>
  </Page>
);
