export { useToast, type ToastApi } from "../internal/toast-host";
