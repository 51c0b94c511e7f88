export const OpenVoteRows = (): null => null;
export { closedVotesQuery, openVotesQuery } from './lib/queries';
