export { DeletionNotice } from './components/DeletionNotice';
export { deletionScreens, type DeletionParamList } from './screens';
