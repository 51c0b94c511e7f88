export const OpenVoteRows = (): null => null;
