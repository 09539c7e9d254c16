export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build again.");
  return apiUrl.replace(/\/$/, '');
}
