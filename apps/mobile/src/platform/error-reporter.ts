export function createErrorReporter(): (error: unknown) => void {
  return (error) => console.error(error);
}
