import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { listRoutes, ROUTE_FIXTURES, ROUTE_QUERY } from '@test/routes';
import { renderApp } from '@test/render-app';

jest.mock('expo-camera', () => jest.requireActual('@test/fake-camera').expoCamera);

const RECOVERY_TITLE = '画面を表示できませんでした';

async function renderRoute({ path, isSignedOut }) {
  const app = await renderApp(`${path}${ROUTE_QUERY}`, { ...ROUTE_FIXTURES, isSignedOut });
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  return app;
}

const isString = (value) => typeof value === 'string';
const isHost = (element) => isString(element.type);
const isInput = (element) => element.type === 'TextInput';

/** `Pressable` gives its native view an `onClick`, which a screen reader's activation calls. */
const isPressable = (element) => isHost(element) && element.props.onClick !== undefined;

function hasAncestor(element, predicate) {
  return (
    element.parent !== null && (predicate(element.parent) || hasAncestor(element.parent, predicate))
  );
}

function getText(node) {
  return isString(node) ? node : node.children.map(getText).join('');
}

function getAccessibleName(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

function listControls() {
  return screen.UNSAFE_root.findAll((element) => isPressable(element) || isInput(element)).filter(
    (element) => !isHiddenFromAccessibility(element),
  );
}

function listViolations(control) {
  const name = getAccessibleName(control).trim();
  const role = isInput(control) ? 'input' : (control.props.role ?? control.props.accessibilityRole);
  // VoiceOver cannot focus the descendants of an accessible view.
  const isGrouped = hasAncestor(control, (parent) => isHost(parent) && parent.props.accessible);
  return [
    name === '' && `A ${role} has no name`,
    role === undefined && `"${name}" has no role`,
    isGrouped && `"${name}" is inside an accessible view`,
  ].filter(Boolean);
}

/** React Native throws on these, while the test renderer and a browser accept them. */
function listStringsOutsideText() {
  const getHostParent = (element) => (isHost(element) ? element : getHostParent(element.parent));
  return screen.UNSAFE_root.findAll((element) => element.children.some(isString))
    .filter((element) => getHostParent(element).type !== 'Text')
    .flatMap((element) => element.children.filter(isString));
}

it.each(listRoutes())('$file renders with accessible controls', async (route) => {
  const { getPathname } = await renderRoute(route);

  expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  expect(getPathname()).toBe(route.path);
  expect(listStringsOutsideText()).toEqual([]);
  expect(listControls()).not.toEqual([]);
  expect(listControls().flatMap(listViolations)).toEqual([]);
});
