import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ProfileButton } from '@/features/account';
import { RootHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { useLocale } from '@/shared/i18n/use-locale';

import { AssociationSearch } from '../components/association-search';
import { JoinStatus } from '../components/join-status';
import { applicationsQuery } from '../lib/queries';
import { useShownApplication } from '../lib/use-shown-application';

/** The applicant's start: the search, or the status of their application. */
export function JoinScreen(): ReactNode {
  const { t } = useLocale();
  const applications = useQuery(applicationsQuery);
  const application = useShownApplication(applications.data);
  const profileButton = <ProfileButton fallbackName={application?.fullName} />;

  if (applications.data && !application) {
    return (
      <AssociationSearch
        header={<RootHeader title={t('applications.search.title')} trailing={profileButton} />}
      />
    );
  }
  const title = t(application ? 'applications.title' : 'common.appName');
  return (
    <ScrollScreen
      header={<RootHeader title={title} trailing={profileButton} />}
      queries={[applications]}
    >
      <QueryContent query={applications}>
        {() => application && <JoinStatus application={application} />}
      </QueryContent>
    </ScrollScreen>
  );
}
