export const triggers: string[] = [];
