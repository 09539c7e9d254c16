import { fireEvent, screen } from '@testing-library/react-native';

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillIn(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The system draws the tab bar, so this sends what it sends when a tab is tapped. */
export async function openTab(title: string) {
  const [host] = screen.container.queryAll((node) => 'navStateRequest' in node.props);
  const [tab] = host.queryAll((node) => node.props.title === title && 'screenKey' in node.props);

  await fireEvent(host, 'tabSelected', {
    nativeEvent: {
      selectedScreenKey: tab.props.screenKey,
      provenance: host.props.navStateRequest.baseProvenance + 1,
      actionOrigin: 'user',
    },
  });
}
