import type { AssociationSummary } from '@kalitka/api-types';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactNode } from 'react';

import { IconTile } from '@/shared/components/ui/icon';
import { Row, type RowProps } from '@/shared/components/ui/row';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';

type AssociationRowProps = Pick<RowProps, 'isLast' | 'onPress'> & {
  association: AssociationSummary;
};

/** Many associations share a name; the region and the INN tell them apart. */
export function AssociationRow({
  association: { name, region, inn },
  isLast,
  onPress,
}: AssociationRowProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row
      title={name}
      subtitle={joinDetails(region, inn && t('applications.search.inn', { inn }))}
      leading={<IconTile icon={Trees} tone="primary" />}
      hasChevron={onPress !== undefined}
      isLast={isLast}
      onPress={onPress}
    />
  );
}
