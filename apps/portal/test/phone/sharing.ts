// Stands in for expo-sharing: what another app has shared with this one.
export const incoming: { value: string; mimeType: string }[] = [];

export const getSharedPayloads = () => incoming;
export const clearSharedPayloads = () => void incoming.splice(0);
