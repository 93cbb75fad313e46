export { notificationDisplay } from "./notification-display";
export { ServerPushGateway } from "./server-push-gateway";
