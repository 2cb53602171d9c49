import { render, screen } from '@testing-library/react-native';
import { ScreenList } from '../../src/components/common/ScreenList';
import { Text } from '../../src/components/common/Text';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 80 } } };

function buildList(titles) {
  return <ScreenList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event that arrives after its item was removed', () => {
  jest.useFakeTimers();
  render(buildList(['First', 'Second']));
  const handleLayout = findLayoutHandler(screen.getByText('Second'));

  screen.rerender(buildList(['First']));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
