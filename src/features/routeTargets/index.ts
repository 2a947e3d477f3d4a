export {RoutingListScreen} from './components/RoutingListScreen';
export {FormTargetFields, UNCHOSEN_TARGET, type NodeChoice} from './components/TargetFields';
export {FormTargetPicker, TargetPicker} from './components/TargetPicker';
export {
  describeTarget,
  formatFallbackTarget,
  TARGET_STYLES,
  type TargetDescription,
} from './describeTarget';
export {formatNumberList} from './formatNumberList';
export {useIvrMenus, useTargetDirectory} from './hooks/useTargetDirectory';
export {useDeleteTarget} from './hooks/useDeleteTarget';
