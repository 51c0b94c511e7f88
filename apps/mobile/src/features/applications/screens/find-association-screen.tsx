import type { ReactNode } from 'react';

import { StackHeader } from '@/shared/components/screen/header';
import { useLocale } from '@/shared/i18n/use-locale';

import { AssociationSearch } from '../components/association-search';

/** The search as opened from a rejected application, with a way back to it. */
export function FindAssociationScreen(): ReactNode {
  const { t } = useLocale();
  return <AssociationSearch header={<StackHeader title={t('applications.search.title')} />} />;
}
