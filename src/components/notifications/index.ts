export { InboxButton } from './components/InboxButton';
export { PermissionOffer } from './components/PermissionNotice';
export { NotificationRouter } from './NotificationRouter';
export { notificationsScreens, type NotificationsParamList } from './screens';
