import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { RecyclingList } from "~/components/recycling-list";

const listOf = (names) => <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

test("a list outlives the layout report of a row that has just gone", async () => {
  render(listOf(["web", "db", "cache"]));
  let cell = await screen.findByText("cache");
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(["web"]));
  await act(async () => onLayout({ nativeEvent: { layout: { x: 0, y: 128, width: 390, height: 80 } } }));
  expect([screen.queryAllByText("web").length, screen.queryByText("cache")]).toEqual([1, null]);
});
