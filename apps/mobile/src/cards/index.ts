export { shareTokenOf } from '@aside/contract';
export { CardDetail } from './CardDetail';
export { followUpOf, type FollowUp } from './follow-up';
export { FollowUpChip } from './FollowUpChip';
export { ReportButton } from './ReportButton';
export { SendBar } from './SendBar';
export { StopSharing } from './StopSharing';
export { useSentEvents } from './use-sent-events';
