export {DelayInvariant} from './DelayInvariant';
export {GoldInvariant} from './GoldInvariant';
export {LockInvariant} from './LockInvariant';
export {LooseningInvariant} from './LooseningInvariant';
export {OverlayInvariant} from './OverlayInvariant';
export {UsageInvariant} from './UsageInvariant';
