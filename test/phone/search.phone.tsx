import { act, renderHook } from "@testing-library/react-native";
import { useSearch } from "~/hooks/use-search";

const numbers = Array.from({ length: 12_001 }, (_, index) => String(index));
const matching = (items: readonly string[], query: string) => items.filter((item) => item.includes(query));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function renderSearch() {
  const find = jest.fn(matching);
  const initialProps = { items: numbers, typed: "" };
  const hook = renderHook(({ items, typed }: typeof initialProps) => useSearch(items, typed, find), { initialProps });
  find.mockClear();
  return { ...hook, find };
}

test("only the last of several quick keys is searched for, and never in the whole list at once", () => {
  const { result, rerender, find } = renderSearch();
  for (const typed of ["0", "00"]) rerender({ items: numbers, typed });
  expect(result.current).toEqual({ query: "", found: numbers });

  act(() => jest.runAllTimers());
  expect(result.current).toEqual({ query: "00", found: matching(numbers, "00") });
  expect(find.mock.calls.map(([items, query]) => `${query} in ${items.length}`)).toEqual([
    "00 in 4000",
    "00 in 4000",
    "00 in 4000",
    "00 in 1",
  ]);
});

test("an item that arrives during a search is found too", () => {
  const { result, rerender } = renderSearch();
  rerender({ items: numbers, typed: "new" });
  rerender({ items: [...numbers, "new"], typed: "new" });
  act(() => jest.runAllTimers());
  expect(result.current.found).toEqual(["new"]);
});
