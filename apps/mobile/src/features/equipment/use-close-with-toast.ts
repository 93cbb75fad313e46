import { useToast } from "@ridgeboard/ui/components/toast";

/** The `onSuccess` of a write that confirms with `message` and leaves its dialog or screen. */
export function useCloseWithToast(message: string, onClose: () => void): () => void {
  const toast = useToast();
  return () => {
    toast.show({ tone: "success", message });
    onClose();
  };
}
