import { addNetworkStateListener } from "expo-network";

export function subscribeToReconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => subscription.remove();
}
