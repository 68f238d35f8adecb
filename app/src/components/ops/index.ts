export { DeskDetail, DeskPage } from './DeskPage';
export { QueueCard } from './QueueCard';
export { QueueDesk } from './QueueDesk';
export { useDesk } from './useDesk';
