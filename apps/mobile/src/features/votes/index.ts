export { OpenVoteRows } from './components/open-vote-rows';
export { closedVotesQuery, openVotesQuery } from './lib/queries';
