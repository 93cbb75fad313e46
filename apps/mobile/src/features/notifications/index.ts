export { NotificationBell } from "./components/notification-bell";
export { PushPermissionHint } from "./components/push-permission-hint";
