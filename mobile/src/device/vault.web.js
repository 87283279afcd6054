export { disk as vault, ownDisk as ownVault } from './disk';
