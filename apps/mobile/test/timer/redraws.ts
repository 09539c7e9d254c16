import { screen, waitFor } from '@testing-library/react-native';

const allElements = () => screen.container.queryAll(() => true);

export async function elementsRedrawnBy(work) {
  // On iOS, the window of an earlier test's toast takes a moment to go.
  await waitFor(() =>
    expect(allElements().map(({ type }) => type)).not.toContain('RNSFullWindowOverlay'),
  );

  const propsBefore = new Map(allElements().map((element) => [element, element.props]));
  await work();
  return allElements().filter((element) => propsBefore.get(element) !== element.props);
}
