// The logins that the dev server loads; see apps/server/dev/README.md.

export const DEMO_PASSWORD = 'kalitka-demo';

export const demoEmails = {
  en: 'anna@example.com',
  ru: 'galina@example.com',
  withoutVotingRight: 'boris@example.com',
  applicant: 'pavel@example.com',
  withoutRecords: 'oleg@example.com',
  awkward: 'stress@example.com',
};
