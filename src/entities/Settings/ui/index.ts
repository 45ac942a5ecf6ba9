export * from './formatCommitmentDelay';
